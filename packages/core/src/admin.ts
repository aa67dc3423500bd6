import { couponAdminEndpoints } from './api/admin/coupons';
import { customerEndpoints } from './api/admin/customers';
import { erasureAdminEndpoints } from './api/admin/erasure';
import { growthEndpoints } from './api/admin/growth';
import { moderationEndpoints } from './api/admin/moderation';
import { operatorEndpoints } from './api/admin/operator';
import { oversightEndpoints } from './api/admin/oversight';
import { problemAdminEndpoints } from './api/admin/problems';
import { scheduleAdminEndpoints } from './api/admin/schedules';
import { settlementEndpoints } from './api/admin/settlements';
import { statementEndpoints } from './api/admin/statements';
import { trustEndpoints } from './api/admin/trust';
import { vettingEndpoints } from './api/admin/vetting';

export * from './api/admin/audited';
export * from './api/admin/coupons';
export * from './api/admin/erasure';
export * from './api/admin/growth';
export * from './api/admin/moderation';
export * from './api/admin/operator';
export * from './api/admin/oversight';
export * from './api/admin/problems';
export * from './api/admin/schedules';
export * from './api/admin/trust';
export * from './api/admin/vetting';
export * from './squares';

/** The back office's endpoints: an entry of their own keeps them out of the phone's bundle. */
export const adminApi = {
  ...couponAdminEndpoints,
  ...customerEndpoints,
  ...erasureAdminEndpoints,
  ...growthEndpoints,
  ...moderationEndpoints,
  ...operatorEndpoints,
  ...oversightEndpoints,
  ...problemAdminEndpoints,
  ...scheduleAdminEndpoints,
  ...settlementEndpoints,
  ...statementEndpoints,
  ...trustEndpoints,
  ...vettingEndpoints,
};
