import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { audit } from './audit';
import { auth } from './auth';
import { catalogue } from './catalogue';
import { chat } from './chat';
import { coupons } from './coupons';
import { delivery } from './delivery';
import { erasure } from './erasure';
import { inbox } from './notifications';
import { orders } from './orders';
import { oversight } from './oversight';
import { payments } from './payments';
import { places } from './places';
import { ratings } from './ratings';
import { service } from './service';
import { settings } from './settings';
import { sms } from './sms';
import { statements } from './statements';
import { suppliers } from './suppliers';
import { team } from './team';
import { tracking } from './tracking';
import { vetting } from './vetting';

export const features: Feature[] = [
  accounts,
  audit,
  auth,
  catalogue,
  chat,
  coupons,
  delivery,
  erasure,
  inbox,
  orders,
  oversight,
  payments,
  places,
  ratings,
  service,
  settings,
  sms,
  statements,
  suppliers,
  team,
  tracking,
  vetting,
];
