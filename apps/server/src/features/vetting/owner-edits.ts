import { isDeepStrictEqual } from 'node:util';
import {
  type DocumentKind,
  indianDay,
  type shopEndpoints,
  type VettedChanges,
  vettedFields,
  wasApproved,
} from '@water/core';
import type { z } from 'zod';
import type { Photo } from '../../platform/photos/check';
import type { Member } from '../../platform/principal';
import { invalidInput, Refusal } from '../../platform/refusal';
import { changesOf } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import type { SupplierRow } from '../suppliers/tables';
import type { SupplierEdit } from '../suppliers/writes';
import {
  dropPhotos,
  dropUnusedLabPhoto,
  isStored,
  listPapers,
  requestedKinds,
  storePhoto,
} from './documents';
import { checksAfter, requireComplete } from './evidence';
import { recordStep } from './history';
import { lockOwnSupplier, lockSupplier, requireStatus, saveSupplier } from './supplier-row';

type ShopEdit = z.output<typeof shopEndpoints.updateShop.body>;

const isVetted = (name: string): boolean => name in vettedFields.shape;

/** The fields that `accepts` picks and whose values differ from those in `base`. */
function changesTo(base: object, edit: ShopEdit, accepts: (name: string) => boolean): ShopEdit {
  return Object.fromEntries(
    Object.entries(edit).filter(
      ([name, value]) => accepts(name) && !isDeepStrictEqual(value, Reflect.get(base, name)),
    ),
  );
}

/** Makes `wanted` the request that waits. A value set back to the live one drops out of it. */
async function requestChanges(
  tx: Tx,
  supplier: SupplierRow,
  owner: Member,
  wanted: VettedChanges,
): Promise<SupplierEdit> {
  const requestedChanges = changesTo(supplier, wanted, isVetted);
  const photos = requestedKinds(await listPapers(tx.db, supplier.id));
  if (Object.keys(requestedChanges).length + photos.length === 0) {
    if (supplier.requestedChanges)
      await recordStep(tx, supplier.id, 'changes_withdrawn', { actorId: owner.id });
    return { requestedChanges: null, waitingSince: null };
  }
  if (!supplier.requestedChanges) {
    await recordStep(tx, supplier.id, 'changes_requested', { actorId: owner.id });
  }
  return { requestedChanges, waitingSince: supplier.waitingSince ?? tx.now };
}

export async function editShop(tx: Tx, user: Member, sent: ShopEdit): Promise<void> {
  const supplier = await lockOwnSupplier(tx, user);
  const waiting = supplier.requestedChanges;
  const edit = changesOf(tx, { ...supplier, ...waiting }, sent) ?? {};
  const settings = changesTo(supplier, edit, (name) => !isVetted(name));
  const vetted = changesTo({ ...supplier, ...waiting }, edit, isVetted);
  const [vettedName] = Object.keys(vetted);
  if (vettedName && !user.isOwner) {
    throw new Refusal('forbidden', `Only the owner can change ${vettedName}`, {
      field: vettedName,
    });
  }
  if (vetted.labReport && vetted.labReport.testedOn > indianDay(tx.now)) {
    throw invalidInput('labReport.testedOn', 'must not be in the future');
  }
  const outcome =
    vettedName && wasApproved(supplier)
      ? await requestChanges(tx, supplier, user, { ...waiting, ...vetted })
      : vetted;
  await saveSupplier(tx, supplier, {
    ...settings,
    ...outcome,
    ...((vettedName || settings.addressLine) && {
      revision: supplier.revision + 1,
      checks: checksAfter(supplier.checks, settings),
    }),
  });
}

export async function uploadPaper(
  tx: Tx,
  owner: Member,
  kind: DocumentKind,
  photo: Photo,
): Promise<void> {
  const supplier = await lockOwnSupplier(tx, owner);
  const waits = wasApproved(supplier);
  const stage = waits ? 'requested' : 'current';
  const paper = { supplierId: supplier.id, kind, stage, ...photo, uploadedAt: tx.now } as const;
  if (await isStored(tx.db, paper)) return;
  await storePhoto(tx.db, paper);
  const request =
    waits && (await requestChanges(tx, supplier, owner, supplier.requestedChanges ?? {}));
  await saveSupplier(tx, supplier, { ...request, revision: supplier.revision + 1 });
}

export async function submitShop(tx: Tx, owner: Member): Promise<void> {
  const supplier = await lockOwnSupplier(tx, owner);
  requireStatus(supplier, 'draft', 'rejected');
  requireComplete(supplier, await listPapers(tx.db, supplier.id));
  await dropUnusedLabPhoto(tx.db, supplier);
  await saveSupplier(tx, supplier, { status: 'pending', waitingSince: tx.now });
  await recordStep(tx, supplier.id, 'submitted', { actorId: owner.id });
}

export function requireRequest({ requestedChanges }: SupplierRow): VettedChanges {
  if (!requestedChanges) throw new Refusal('invalid_state', 'No changes are waiting');
  return requestedChanges;
}

/** Ends a request, withdrawn or refused, and leaves the approved values as they are. */
export async function discardRequest(tx: Tx, supplierId: string): Promise<void> {
  const supplier = await lockSupplier(tx, supplierId);
  requireRequest(supplier);
  await dropPhotos(tx.db, supplierId, 'requested');
  await saveSupplier(tx, supplier, {
    requestedChanges: null,
    waitingSince: null,
    revision: supplier.revision + 1,
  });
}
