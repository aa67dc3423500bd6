import { expireRows } from '../../platform/database/expiry';
import type { Feature } from '../../platform/feature';
import { sendOrderSms } from './order-sms';
import { sendQueuedSms } from './outbox';
import { outgoingSms, smsCounters } from './tables';

export const sms: Feature = {
  jobs: [
    sendQueuedSms,
    sendOrderSms,
    expireRows('drop stale SMS', outgoingSms.expiresAt),
    expireRows('delete old SMS counters', smsCounters.expiresAt),
  ],
};
