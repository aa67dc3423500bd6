import { DAY } from '@water/core';
import { expireRows } from '../../platform/database/expiry';
import type { Feature } from '../../platform/feature';
import { inboxRoutes } from './inbox';
import { relayNotifications } from './relay';
import { callOffSms, smsUntakenNotifications } from './sms-fallback';
import { notifications } from './tables';

const INBOX_KEPT_FOR = 30 * DAY;

export const inbox: Feature = {
  routes: inboxRoutes,
  frames: [callOffSms],
  jobs: [
    smsUntakenNotifications,
    expireRows('delete old notifications', notifications.createdAt, INBOX_KEPT_FOR),
  ],
  start: relayNotifications,
};
