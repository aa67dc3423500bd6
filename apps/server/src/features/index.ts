import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { auth } from './auth';
import { places } from './places';
import { service } from './service';
import { sms } from './sms';
import { team } from './team';
import { ratings } from './ratings';
import { vetting } from './vetting';
import { catalogue } from './catalogue';
import { suppliers } from './suppliers';
import { chat } from './chat';
import { inbox } from './notifications';
import { tracking } from './tracking';
import { coupons } from './coupons';
import { delivery } from './delivery';
import { orders } from './orders';
import { payments } from './payments';

export const features: Feature[] = [
  coupons,
  delivery,
  orders,
  chat,
  inbox,
  tracking,
  payments,
  accounts,
  auth,
  places,
  service,
  sms,
  team,
  ratings,
  vetting,
  catalogue,
  suppliers,
];
