import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { auth } from './auth';
import { barring } from './barring';
import { browsing } from './browsing';
import { catalogue } from './catalogue';
import { chat } from './chat';
import { checkout } from './checkout';
import { coupons } from './coupons';
import { coverage } from './coverage';
import { daySheet } from './day-sheet';
import { delivery } from './delivery';
import { disputes } from './disputes';
import { deposits } from './deposits';
import { erasure } from './erasure';
import { figures } from './figures';
import { inbox } from './notifications';
import { moves } from './order-moves';
import { orderViews } from './order-views';
import { oversight } from './oversight';
import { payments } from './payments';
import { phoneNumbers } from './phone-numbers';
import { places } from './places';
import { ratings } from './ratings';
import { standingOrders } from './schedules';
import { service } from './service';
import { settings } from './settings';
import { sms } from './sms';
import { statements } from './statements';
import { team } from './team';
import { trackRecord } from './track-record';
import { tracking } from './tracking';
import { usual } from './usual';
import { vetting } from './vetting';

export const features: Feature[] = [
  accounts,
  auth,
  barring,
  browsing,
  catalogue,
  chat,
  checkout,
  coupons,
  coverage,
  daySheet,
  delivery,
  deposits,
  disputes,
  erasure,
  figures,
  inbox,
  moves,
  orderViews,
  oversight,
  payments,
  phoneNumbers,
  places,
  ratings,
  service,
  settings,
  sms,
  standingOrders,
  statements,
  team,
  trackRecord,
  tracking,
  usual,
  vetting,
];
