import type { Language } from '@water/core';

/** Indian carriers pass only registered wording, so a message is a template's name and its values. */
export const smsTemplateNames = [
  'sign_in_code',
  'deletion_code',
  'change_phone_code',
  'phone_changed',
  'invited',
  'order_placed',
  'payment_claimed',
  'code_locked',
  'order_cancelled',
  'order_cancelled_unpaid',
  'order_out_for_delivery',
  'cannot_deliver',
  'order_rejected',
  'order_expired',
  'order_failed',
  'orders_summary',
  'deletion_requested',
  'deletion_completed',
] as const;
export type SmsTemplateName = (typeof smsTemplateNames)[number];

export interface Sms {
  phone: string;
  template: SmsTemplateName;
  language: Language;
  /** `code` for the codes, `order` (its number) for orders, `date` and `receipt` for deletion. */
  values: Record<string, string>;
  /** After this long the message is no use, and the gateway may drop it. */
  validMinutes: number;
}

export interface SmsGateway {
  /** Rejects only if the message surely did not go, so that sending it again makes no twin. */
  send(sms: Sms): Promise<void>;
}
