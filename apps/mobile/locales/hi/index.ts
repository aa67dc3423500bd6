import { account } from './account';
import { approval } from './approval';
import { auth } from './auth';
import { books } from './books';
import { browse } from './browse';
import { business } from './business';
import { cans } from './cans';
import { catalogue } from './catalogue';
import { checkout } from './checkout';
import { common } from './common';
import { door } from './door';
import { live } from './live';
import { notifications } from './notifications';
import { orders } from './orders';
import { problems } from './problems';
import { refusals } from './refusals';
import { round } from './round';
import { schedules } from './schedules';
import { shop } from './shop';
import { trust } from './trust';

export const hi = {
  account,
  approval,
  auth,
  books,
  browse,
  business,
  cans,
  catalogue,
  checkout,
  common,
  door,
  live,
  notifications,
  orders,
  problems,
  refusals,
  round,
  schedules,
  shop,
  trust,
};
