/**
 * The folders of `src/features`, lowest first. Each may import `platform` and the features listed
 * before it, and lint refuses anything else. A new feature goes just after the last one that it needs.
 */
// prettier-ignore
export const layers = {
  /** Who and where, and how to reach them. */
  parties: [
    'settings',
    'journal',
    'places',
    'suppliers',
    'accounts',
    'blocks',
    'audit',
    'sms',
    'auth',
    'notifications',
  ],
  /** What is kept of the trade. Nothing here changes an order's status. */
  records: [
    'catalogue',
    'orders',
    'coupons',
    'money',
    'deposits',
    'problems',
    'coverage',
    'figures',
    'statements',
    'ratings',
    'track-record',
    'chat',
    'tracking',
  ],
  /** Records joined into what a caller is shown. Workflows answer with these. */
  replies: [
    'browsing',
    'order-views',
  ],
  /** What people and timed work do, each as one transaction over several records. */
  workflows: [
    'order-moves',
    'checkout',
    'usual',
    'schedules',
    'payments',
    'day-sheet',
    'delivery',
    'disputes',
    'team',
    'vetting',
    'barring',
  ],
  /** What looks across every feature. */
  overviews: [
    'erasure',
    'phone-numbers',
    'restore',
    'oversight',
    'service',
  ],
};
