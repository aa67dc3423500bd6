import type { Feature } from '../../platform/feature';
import { sendQueuedSms } from './outbox';

export const sms: Feature = { jobs: [sendQueuedSms] };
