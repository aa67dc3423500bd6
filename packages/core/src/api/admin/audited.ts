import type { adminApi } from '../../admin';

/** What an audit entry's `target` can be. An invitee is an invitation, or its user once accepted. */
export const auditSubjects = [
  'supplier',
  'order',
  'review',
  'coupon',
  'deletion',
  'person',
  'invitee',
] as const;
export type AuditSubject = (typeof auditSubjects)[number];

type AdminApi = typeof adminApi;
type AdminWrite = {
  [Name in keyof AdminApi]: AdminApi[Name]['method'] extends 'GET' ? never : Name;
}[keyof AdminApi];

export interface AuditedAction {
  says: string;
  on: AuditSubject | null;
}

/** How the audit log words each action. An admin's route that writes does not compile without a row. */
export const auditedActions: Record<AdminWrite | 'failOrder' | 'readChat', AuditedAction> = {
  createSupplier: { says: 'Create supplier', on: 'supplier' },
  inviteOwner: { says: 'Invite owner', on: 'supplier' },
  handOverSupplier: { says: 'Hand over supplier', on: 'supplier' },
  approveSupplier: { says: 'Approve supplier', on: 'supplier' },
  rejectSupplier: { says: 'Reject supplier', on: 'supplier' },
  suspendSupplier: { says: 'Suspend supplier', on: 'supplier' },
  setUpiLink: { says: 'Check UPI link', on: 'supplier' },
  approveChanges: { says: 'Approve changes', on: 'supplier' },
  recordPlatformPayment: { says: 'Record payment', on: 'supplier' },
  reversePlatformPayment: { says: 'Reverse payment', on: 'supplier' },
  rejectChanges: { says: 'Reject changes', on: 'supplier' },
  confirmLicence: { says: 'Check licence again', on: 'supplier' },
  correctDraft: { says: 'Correct draft', on: 'supplier' },
  deleteDraft: { says: 'Delete draft', on: 'supplier' },
  declineJoinRequest: { says: 'Decline request to sell', on: null },

  failOrder: { says: 'Fail order', on: 'order' },
  settleClaim: { says: 'Settle claim', on: 'order' },
  settleRefund: { says: 'Settle refund', on: 'order' },
  decideProblem: { says: 'Decide problem', on: 'order' },
  readChat: { says: 'Read chat', on: 'order' },
  closeChatReports: { says: 'Close chat reports', on: 'order' },

  hideReview: { says: 'Hide review', on: 'review' },
  voidReview: { says: 'Void review', on: 'review' },
  dismissReports: { says: 'Keep review', on: 'review' },

  createCoupon: { says: 'Create coupon', on: 'coupon' },
  updateCoupon: { says: 'Update coupon', on: 'coupon' },

  suspendCustomer: { says: 'Suspend customer', on: 'person' },
  reinstateCustomer: { says: 'Reinstate customer', on: 'person' },
  eraseNow: { says: 'Erase now', on: 'deletion' },

  inviteAdmin: { says: 'Invite admin', on: 'invitee' },
  revokeAdminInvitation: { says: 'Take back admin invitation', on: 'invitee' },
  removeAdmin: { says: 'Remove admin', on: 'person' },
  updateSettings: { says: 'Update settings', on: null },
};
