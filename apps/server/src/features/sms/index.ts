import { expireRows } from '../../platform/database/expiry';
import type { Feature } from '../../platform/feature';
import { sendQueuedSms } from './outbox';
import { outgoingSms } from './tables';

export const sms: Feature = {
  jobs: [sendQueuedSms, expireRows('drop stale SMS', outgoingSms.expiresAt)],
};
