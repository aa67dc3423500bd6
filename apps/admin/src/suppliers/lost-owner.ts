import type { SupplierFile } from '@water/core/admin';

/** What must happen before a supplier whose owner was erased can be approved. */
export function nextStepAfterErasure(file: SupplierFile): string | undefined {
  if (!file.ownerErased) return undefined;
  if (!file.owner)
    return file.invitedOwnerPhone
      ? 'The invited owner has yet to accept.'
      : 'Invite a new owner, who then gives them again.';
  if (file.missing.length > 0 || file.status === 'draft')
    return 'The new owner has yet to give them.';
  return file.hasRequestedChanges
    ? 'Approve the new owner’s changes, then reinstate it.'
    : undefined;
}
