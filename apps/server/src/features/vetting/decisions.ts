import { indianDay, type TrustCheck } from '@water/core';
import { Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { notify } from '../notifications/notify';
import type { SupplierRow } from '../suppliers/tables';
import { dropUnusedLabPhoto, listPapers, promotePhotos, requestedKinds } from './documents';
import { checksAfter, requireComplete, tick } from './evidence';
import { type Actor, recordStep } from './history';
import { discardRequest, requireRequest } from './owner-edits';
import { hasLapsed } from './shop';
import { lockSupplier, requireStatus, saveSupplier } from './supplier-row';

interface Decision extends Actor {
  revision?: number;
}

interface Approval extends Decision {
  checks: TrustCheck[];
}

function requireUnchanged(supplier: SupplierRow, { revision }: Decision): void {
  if (revision === undefined || revision === supplier.revision) return;
  throw new Refusal('invalid_state', 'The supplier has made edits since you opened its file', {
    field: 'revision',
  });
}

/** Approves a pending supplier or lifts a suspension. Its badges become exactly these ticks. */
export async function approveSupplier(tx: Tx, id: string, approval: Approval): Promise<void> {
  const supplier = await lockSupplier(tx, id);
  requireStatus(supplier, 'pending', 'suspended');
  requireUnchanged(supplier, approval);
  const papers = await listPapers(tx.db, id);
  requireComplete(
    supplier,
    papers.filter(({ stage }) => stage === 'current'),
  );
  await dropUnusedLabPhoto(tx.db, supplier);
  await saveSupplier(tx, supplier, {
    status: 'approved',
    checks: tick(supplier, approval.checks, tx.now),
    waitingSince: supplier.requestedChanges && supplier.waitingSince,
  });
  await recordStep(tx, id, supplier.status === 'pending' ? 'approved' : 'reinstated', approval);
  await notify(tx, { staffOf: id }, 'supplier_approved');
}

export async function rejectSupplier(tx: Tx, id: string, actor: Decision): Promise<void> {
  const supplier = await lockSupplier(tx, id);
  requireStatus(supplier, 'pending');
  requireUnchanged(supplier, actor);
  await saveSupplier(tx, supplier, { status: 'rejected', waitingSince: null });
  await recordStep(tx, id, 'rejected', actor);
  await notify(tx, { staffOf: id }, 'supplier_rejected');
}

/** The yearly check. A licence that no longer holds is a reason to suspend. */
export async function confirmLicence(tx: Tx, id: string, actor: Decision): Promise<void> {
  const supplier = await lockSupplier(tx, id);
  requireStatus(supplier, 'approved');
  const { checks } = supplier;
  if (checks.licence && indianDay(new Date(checks.licence)) === indianDay(tx.now))
    return markRepeat(tx);
  requireUnchanged(supplier, actor);
  if (hasLapsed(supplier.fssaiExpiresOn, tx.now))
    throw new Refusal('invalid_state', 'The licence has lapsed. Its owner must send the renewal');
  await saveSupplier(tx, supplier, {
    checks: { ...checks, ...tick(supplier, ['licence'], tx.now) },
  });
  await recordStep(tx, id, 'licence_checked', actor);
}

export async function setUpiLink(
  tx: Tx,
  id: string,
  finding: Decision & { works: boolean },
): Promise<void> {
  const supplier = await lockSupplier(tx, id);
  if (supplier.upiLinkWorks === finding.works) return markRepeat(tx);
  requireUnchanged(supplier, finding);
  if (finding.works && !supplier.upiId)
    throw new Refusal('invalid_state', 'The supplier has no UPI id');
  await saveSupplier(tx, supplier, { upiLinkWorks: finding.works });
}

/** A badge on something that changed is lost unless it is ticked again; the others keep their dates. */
export async function approveChanges(tx: Tx, id: string, approval: Approval): Promise<void> {
  const supplier = await lockSupplier(tx, id);
  const changes = requireRequest(supplier);
  requireUnchanged(supplier, approval);
  const papers = await listPapers(tx.db, id);
  const photos = requestedKinds(papers);
  const changed = { ...supplier, ...changes };
  requireComplete(changed, papers);
  await promotePhotos(tx.db, id, photos);
  await dropUnusedLabPhoto(tx.db, changed);
  await saveSupplier(tx, supplier, {
    ...changes,
    checks: {
      ...checksAfter(supplier.checks, changes, photos),
      ...tick(changed, approval.checks, tx.now),
    },
    requestedChanges: null,
    waitingSince: null,
  });
  await recordStep(tx, id, 'changes_approved', approval);
  await notify(tx, { staffOf: id }, 'changes_approved');
}

export async function rejectChanges(tx: Tx, id: string, actor: Decision): Promise<void> {
  const supplier = await lockSupplier(tx, id);
  requireRequest(supplier);
  requireUnchanged(supplier, actor);
  await discardRequest(tx, id);
  await recordStep(tx, id, 'changes_rejected', actor);
  await notify(tx, { staffOf: id }, 'changes_rejected');
}
