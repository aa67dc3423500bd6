import type { Breakdown } from './pricing';

/** Every refusal's code, with its HTTP status. */
export const refusalStatuses = {
  invalid_input: 400,
  unauthenticated: 401,
  account_erased: 401,
  forbidden: 403,
  account_suspended: 403,
  not_found: 404,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  limit_reached: 409,
  invalid_state: 409,
  already_exists: 409,
  edit_conflict: 409,

  sms_code_wrong: 422,
  sms_code_expired: 422,
  confirm_name: 409,

  supplier_unavailable: 409,
  supplier_closed: 409,
  out_of_range: 422,
  out_of_stock: 409,
  price_changed: 409,
  retry_key_reused: 409,
  stock_changed: 409,
  profile_incomplete: 422,

  coupon_unknown: 422,
  coupon_not_started: 422,
  coupon_expired: 422,
  coupon_below_minimum: 422,
  coupon_limit_reached: 422,

  upi_unavailable: 422,
  utr_used: 409,

  code_wrong: 422,
  code_locked: 409,
  code_replaced: 409,

  deletion_pending: 409,
  last_admin: 409,

  sms_unavailable: 503,
  unavailable: 503,
  internal: 500,
} as const;
export type RefusalCode = keyof typeof refusalStatuses;

/** Narrows `invalid_state` and `limit_reached`, so that the app can say exactly what is wrong. */
export type RefusalCause =
  | 'payment_pending'
  | 'has_driver'
  | 'more_cash_than_held'
  | 'more_cans_than_held'
  | 'no_new_codes'
  | 'not_locked'
  | 'code_unavailable'
  | 'former_driver'
  | 'no_refund_upi_id'
  | 'last_code_good'
  | 'chat_closed'
  | 'rating_closed'
  | 'was_on_team'
  | 'invitation_declined'
  | 'problem_reported'
  | 'problem_too_late'
  | 'problem_moved_on'
  | 'problem_has_photo'
  | 'open_problems'
  | 'already_replied'
  | 'product_deleted'
  | 'same_product'
  | 'coupon_used_up'
  | 'schedules'
  | 'schedule_over'
  | 'request_waiting'
  | 'window_not_offered'
  | 'too_late'
  | 'open_orders'
  | 'open_refunds'
  | 'sole_owner'
  | 'number_taken'
  | 'invitation_expired'
  | 'transfers'
  | 'cancellations'
  | 'unconfirmed_claims'
  | 'addresses'
  | 'products'
  | 'sockets';

export interface RefusalDetails {
  cause?: RefusalCause;
  /** The path of the input at fault, such as `items.0.qty`. */
  field?: string;
  /** With `profile_incomplete`. */
  missing?: string[];
  /** With `edit_conflict`: the value that each contested field has now. */
  conflicts?: Record<string, unknown>;
  limit?: number;
  retryAfterSeconds?: number;
  attemptsLeft?: number;
  /** The delivery code that an entry was taken to be for. */
  codeVersion?: number;
  breakdown?: Breakdown;
  minOrderPaise?: number;
  productId?: string;
  inStock?: number;
  nextOpenAt?: string | null;
}

export interface RefusalBody extends RefusalDetails {
  code: RefusalCode;
  message: string;
}
