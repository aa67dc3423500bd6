import { accountEndpoints } from './accounts';
import { authEndpoints } from './auth';
import { blockEndpoints } from './blocks';
import { bookEndpoints } from './books';
import { browsingEndpoints } from './browsing';
import { canEndpoints } from './cans';
import { catalogueEndpoints } from './catalogue';
import { chatEndpoints } from './chat';
import { couponEndpoints } from './coupons';
import { daySheetEndpoints } from './day-sheet';
import { deliveryEndpoints } from './delivery';
import { erasureEndpoints } from './erasure';
import { joinRequestEndpoints } from './join-requests';
import { notificationEndpoints } from './notifications';
import { orderEndpoints } from './orders';
import { paymentEndpoints } from './payments';
import { placeEndpoints } from './places';
import { problemEndpoints } from './problems';
import { ratingEndpoints } from './ratings';
import { roundEndpoints } from './round';
import { scheduleEndpoints } from './schedules';
import { serviceEndpoints } from './service';
import { shopEndpoints } from './shop';
import { teamEndpoints } from './team';
import { trackingEndpoints } from './tracking';
import { usualEndpoints } from './usual';

/** Every endpoint that the phone app can call. */
export const api = {
  ...accountEndpoints,
  ...authEndpoints,
  ...blockEndpoints,
  ...bookEndpoints,
  ...browsingEndpoints,
  ...canEndpoints,
  ...catalogueEndpoints,
  ...chatEndpoints,
  ...couponEndpoints,
  ...daySheetEndpoints,
  ...deliveryEndpoints,
  ...erasureEndpoints,
  ...joinRequestEndpoints,
  ...notificationEndpoints,
  ...orderEndpoints,
  ...paymentEndpoints,
  ...placeEndpoints,
  ...problemEndpoints,
  ...ratingEndpoints,
  ...roundEndpoints,
  ...scheduleEndpoints,
  ...serviceEndpoints,
  ...shopEndpoints,
  ...teamEndpoints,
  ...trackingEndpoints,
  ...usualEndpoints,
};
