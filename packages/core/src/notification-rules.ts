import type { Role } from './api/accounts';

/** The app's screen for each role that has one. `:order` and `:subject` stand for those ids. */
type Screens = Partial<Record<Role, `/${string}`>>;

export interface NotificationRule {
  /** An `alarm` rings like a new order, an `update` has the phone's usual sound, `news` has none. */
  urgency: 'alarm' | 'update' | 'news';
  /** How long it counts as unseen. A change of its order's status outdates `until_order_moves`. */
  unseen: 'never' | 'until_order_moves' | 'until_read';
  look: 'order' | 'good' | 'bad' | 'warning' | 'locked' | 'unlocked' | 'money' | 'chat' | 'review';
  opens: Screens;
  /** The facts that follow the names of the person and supplier that it comes from. */
  says?: readonly ('goods' | 'amount' | 'stars' | 'day')[];
  /** The user's switch that keeps it to the inbox. */
  mutedBy?: 'notifyOrders' | 'notifyChat';
  /** Who gets it by SMS, in the template of the same name, unless their app shows it first. */
  smsTo?: readonly Role[];
}

const orderScreens: Screens = {
  customer: '/order/:order',
  supplier_staff: '/shop/order/:order',
  driver: '/driver/order/:order',
};
const chat = '/chat/:order';

const ofOrder = {
  urgency: 'update',
  unseen: 'until_read',
  opens: orderScreens,
  says: ['goods'],
  mutedBy: 'notifyOrders',
} as const;
const progress = { ...ofOrder, unseen: 'until_order_moves' } as const;
const forTheRecord = { ...ofOrder, urgency: 'news', unseen: 'never' } as const;
const notComing = { ...ofOrder, look: 'bad', smsTo: ['customer'] } as const;
const cancelled = { ...notComing, smsTo: ['customer', 'supplier_staff'] } as const;
const ofMoney = { ...ofOrder, look: 'money', says: ['amount'] } as const;
const ofProblem = {
  ...ofOrder,
  says: [],
  opens: { customer: '/order/:order/problem', supplier_staff: '/shop/problem/:order' },
} as const;
const ofSchedule = {
  ...ofOrder,
  opens: { customer: '/schedules/:subject', supplier_staff: '/shop/schedules/:subject' },
} as const;
const ofScheduleDay = { ...ofSchedule, says: ['goods', 'day'] } as const;
const ofWindow = { ...ofOrder, says: [], opens: { supplier_staff: '/shop/orders' } } as const;
const ofStanding = {
  urgency: 'update',
  unseen: 'until_read',
  opens: { supplier_staff: '/shop/approval' },
} as const;
const ofBooks = {
  ...ofStanding,
  look: 'money',
  says: ['amount'],
  opens: { supplier_staff: '/shop/books' },
} as const;
const ofReview = {
  ...ofOrder,
  look: 'review',
  urgency: 'news',
  says: ['stars'],
  opens: { supplier_staff: '/shop/reviews' },
} as const;

/** Every kind of notification. Its sentence is among the app's `notifications` texts. */
// prettier-ignore
const rules = {
  order_placed: { ...progress, look: 'order', urgency: 'alarm', says: ['goods', 'amount'], smsTo: ['supplier_staff'] },
  order_accepted: { ...progress, look: 'good' },
  order_rejected: notComing,
  order_cancelled: cancelled,
  order_cancelled_unpaid: cancelled,
  order_expired: notComing,
  order_assigned: { ...progress, look: 'order', urgency: 'alarm' },
  order_unassigned: { ...ofOrder, look: 'warning', opens: {} },
  order_needs_driver: { ...progress, look: 'warning' },
  order_out_for_delivery: { ...progress, look: 'order', smsTo: ['customer'] },
  driver_arrived: { ...progress, look: 'order' },
  cannot_deliver: { ...progress, look: 'warning', urgency: 'alarm', smsTo: ['customer', 'supplier_staff'] },
  order_delivered: { ...forTheRecord, look: 'good' },
  order_failed: { ...notComing, smsTo: ['customer', 'driver'] },
  order_stalled: { ...progress, look: 'warning' },

  code_wrong: { ...progress, look: 'locked' },
  code_locked: { ...ofOrder, look: 'locked', urgency: 'alarm', mutedBy: undefined, smsTo: ['customer', 'supplier_staff'] },
  code_reissued: { ...progress, look: 'unlocked' },
  code_from_former_driver: { ...ofOrder, look: 'warning', urgency: 'alarm', mutedBy: undefined },
  code_typed_far: { ...ofOrder, look: 'warning' },
  did_water_come: { ...ofOrder, look: 'warning', mutedBy: undefined },

  payment_claimed: { ...ofOrder, look: 'money', urgency: 'alarm', says: ['amount'], smsTo: ['supplier_staff'] },
  payment_confirmed: { ...progress, look: 'money', says: ['amount'] },
  payment_claim_dismissed: { ...ofMoney, look: 'bad' },
  cash_with_former_driver: { ...ofMoney, look: 'warning' },
  cash_taken_twice: { ...ofMoney, look: 'warning' },
  refund_declined: { ...ofMoney, look: 'bad' },
  refund_due: ofMoney,
  refund_upi_id_given: ofMoney,
  refund_sent: ofMoney,
  refund_received: { ...forTheRecord, look: 'money', says: ['amount'] },

  problem_reported: { ...ofProblem, look: 'warning', mutedBy: undefined },
  problem_answered: { ...ofProblem, look: 'chat', mutedBy: undefined },
  problem_with_admin: { ...ofProblem, look: 'warning' },
  problem_accepted: { ...ofProblem, look: 'good', urgency: 'news' },
  problem_unopposed: { ...ofProblem, look: 'order', urgency: 'news' },
  problem_upheld: { ...ofProblem, look: 'order' },
  problem_dismissed: { ...ofProblem, look: 'order' },

  schedule_requested: { ...ofScheduleDay, look: 'order', urgency: 'alarm' },
  schedule_accepted: { ...ofSchedule, look: 'good', says: ['goods', 'amount'] },
  schedule_declined: { ...ofSchedule, look: 'bad' },
  schedule_lapsed: { ...ofSchedule, look: 'bad' },
  schedule_unchanged: { ...ofSchedule, look: 'warning' },
  schedule_ended: { ...ofSchedule, look: 'warning' },
  schedule_reminder: { ...ofSchedule, look: 'order', says: ['goods', 'amount', 'day'] },
  schedule_price_rose: { ...ofSchedule, look: 'money', says: ['goods', 'amount'], mutedBy: undefined },
  schedule_at_risk: { ...ofSchedule, look: 'warning', mutedBy: undefined },
  schedule_missed: { ...ofScheduleDay, look: 'bad' },
  schedule_day_off: { ...ofScheduleDay, look: 'warning' },
  schedule_day_back: { ...ofScheduleDay, look: 'good' },
  window_orders_made: { ...ofWindow, look: 'order', urgency: 'alarm' },
  window_orders_wait: { ...ofWindow, look: 'warning', urgency: 'alarm' },
  stock_short: { ...ofWindow, look: 'warning', says: ['day'], opens: { supplier_staff: '/shop/schedules' } },

  chat_message: { ...ofOrder, look: 'chat', says: [], mutedBy: 'notifyChat', opens: { customer: chat, supplier_staff: chat, driver: chat } },

  team_removed: { ...ofStanding, look: 'warning', opens: {} },
  admin_removed: { ...ofStanding, look: 'warning', opens: {} },
  account_suspended: { ...ofStanding, look: 'bad', opens: { customer: '/profile' } },
  account_reinstated: { ...ofStanding, look: 'good', opens: {} },
  team_left: { ...ofStanding, look: 'warning', opens: { supplier_staff: '/shop/team' } },

  supplier_approved: { ...ofStanding, look: 'good' },
  supplier_rejected: { ...ofStanding, look: 'bad' },
  supplier_suspended: { ...ofStanding, look: 'bad' },
  changes_approved: { ...ofStanding, look: 'good' },
  changes_rejected: { ...ofStanding, look: 'bad' },
  licence_expires_in_30_days: { ...ofStanding, look: 'warning' },
  licence_expires_in_7_days: { ...ofStanding, look: 'warning' },
  lab_badge_ends_in_30_days: { ...ofStanding, look: 'warning' },
  lab_badge_ends_in_7_days: { ...ofStanding, look: 'warning' },
  lab_badge_lapsed: { ...ofStanding, look: 'bad' },
  join_request_declined: { ...ofStanding, look: 'bad', opens: { customer: '/sell' } },
  licence_lapsed: { ...ofStanding, look: 'bad' },

  platform_payment_received: ofBooks,
  platform_payment_sent: ofBooks,
  platform_payment_reversed: ofBooks,

  review_received: ofReview,
  review_edited: ofReview,
  review_replied: { ...ofOrder, look: 'review', urgency: 'news', says: [] },
} as const satisfies Record<string, NotificationRule>;

export type NotificationKind = keyof typeof rules;
/** The kinds that need an SMS template. */
export type SmsNotificationKind = {
  [Kind in NotificationKind]: (typeof rules)[Kind] extends { smsTo: unknown } ? Kind : never;
}[NotificationKind];

export const notificationRules: Record<NotificationKind, NotificationRule> = rules;
export const notificationKinds = Object.keys(rules) as [NotificationKind, ...NotificationKind[]];

export function goesBySms(kind: NotificationKind): kind is SmsNotificationKind {
  return notificationRules[kind].smsTo !== undefined;
}
