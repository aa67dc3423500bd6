import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { auth } from './auth';
import { places } from './places';
import { service } from './service';
import { sms } from './sms';
import { team } from './team';

export const features: Feature[] = [accounts, auth, places, service, sms, team];
