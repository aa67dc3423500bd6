import { shopEndpoints as shop } from '@water/core';
import { adminApi as admin } from '@water/core/admin';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { checkPhoto } from '../../platform/photos/check';
import type { Member, Principal } from '../../platform/principal';
import type { Transact, Tx } from '../../platform/services';
import {
  approveChanges,
  approveSupplier,
  confirmLicence,
  rejectChanges,
  rejectSupplier,
  setUpiLink,
} from './decisions';
import { listSuppliers } from './directory';
import { readPhoto } from './documents';
import { correctDraft, deleteDraft } from './drafts';
import { createSupplier, inviteOwner } from './enrolment';
import { handOver } from './handover';
import { type Actor, listHistory, recordStep } from './history';
import { joinRequestRoutes } from './join-requests';
import { lapseJobs } from './lapse-notices';
import { listLicenceChecks } from './licence-checks';
import { discardRequest, editShop, submitShop, uploadPaper } from './owner-edits';
import { readShop, readSupplierFile, type ShopReply, type SupplierFileReply } from './shop';
import { suspendSupplier } from './suspension';

function changeShop(
  { transact, user }: { transact: Transact; user: Member },
  change: (tx: Tx) => Promise<void>,
): Promise<ShopReply> {
  return transact(async (tx) => {
    await change(tx);
    return readShop(tx, user.supplierId);
  });
}

function decide<Body>(
  call: { transact: Transact; user: Principal; params: { id: string }; body: Body },
  decision: (tx: Tx, id: string, input: Body & Actor) => Promise<void>,
): Promise<SupplierFileReply> {
  return call.transact(async (tx) => {
    await decision(tx, call.params.id, { ...call.body, actorId: call.user.id });
    return readSupplierFile(tx, call.params.id);
  });
}

export const vetting: Feature = {
  routes: [
    route(shop.getShop, (call) => readShop(call, call.user.supplierId)),
    route(shop.updateShop, (call) => changeShop(call, (tx) => editShop(tx, call.user, call.body))),
    route(shop.uploadDocument, async (call) => {
      const photo = await checkPhoto(call.body);
      return changeShop(call, (tx) => uploadPaper(tx, call.user, call.params.kind, photo));
    }),
    route(shop.getDocument, ({ db, user, params, query }) =>
      readPhoto(db, user.supplierId, params.kind, query.stage),
    ),
    route(shop.submitShop, (call) => changeShop(call, (tx) => submitShop(tx, call.user))),
    route(shop.withdrawChanges, (call) =>
      changeShop(call, async (tx) => {
        await discardRequest(tx, call.user.supplierId);
        await recordStep(tx, call.user.supplierId, 'changes_withdrawn', { actorId: call.user.id });
      }),
    ),
    route(shop.listShopHistory, ({ db, user, query }) =>
      listHistory(db, user.supplierId, query, 'supplier'),
    ),

    route(admin.listSuppliers, (call) => listSuppliers(call, call.query)),
    route(admin.createSupplier, ({ transact, user, body }) =>
      transact(async (tx) => readSupplierFile(tx, await createSupplier(tx, user.id, body))),
    ),
    route(admin.getSupplierFile, (call) => readSupplierFile(call, call.params.id)),
    route(admin.getSupplierDocument, ({ db, params, query }) =>
      readPhoto(db, params.id, params.kind, query.stage),
    ),
    route(admin.listSupplierHistory, ({ db, params, query }) =>
      listHistory(db, params.id, query, 'admin'),
    ),
    route(admin.inviteOwner, (call) =>
      decide(call, (tx, id, { ownerPhone }) => inviteOwner(tx, id, ownerPhone)),
    ),
    route(admin.handOverSupplier, (call) => decide(call, handOver)),
    route(admin.approveSupplier, (call) => decide(call, approveSupplier)),
    route(admin.rejectSupplier, (call) => decide(call, rejectSupplier)),
    route(admin.suspendSupplier, (call) => decide(call, suspendSupplier)),
    route(admin.setUpiLink, (call) => decide(call, setUpiLink)),
    route(admin.approveChanges, (call) => decide(call, approveChanges)),
    route(admin.rejectChanges, (call) => decide(call, rejectChanges)),
    route(admin.listLicenceChecks, listLicenceChecks),
    route(admin.confirmLicence, (call) => decide(call, confirmLicence)),
    route(admin.correctDraft, (call) => decide(call, (tx, id) => correctDraft(tx, id, call.body))),
    route(admin.deleteDraft, async ({ transact, params }) => {
      await transact((tx) => deleteDraft(tx, params.id));
      return {};
    }),
    ...joinRequestRoutes,
  ],
  jobs: lapseJobs,
};
