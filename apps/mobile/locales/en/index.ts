import { account } from './account';
import { auth } from './auth';
import { browse } from './browse';
import { checkout } from './checkout';
import { common } from './common';
import { live } from './live';
import { notifications } from './notifications';
import { orders } from './orders';
import { refusals } from './refusals';
import { shop } from './shop';

export const en = {
  account,
  auth,
  browse,
  checkout,
  common,
  live,
  notifications,
  orders,
  refusals,
  shop,
};
