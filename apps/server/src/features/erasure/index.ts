import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { spendSmsCode } from '../auth/sms-codes';
import { gather, writeJson } from './download';
import { writePage } from './my-data/page';
import { mountPages } from './pages';
import { eraseNow, listDeletions, readRecord } from './queue';
import { findPending, openRequest, readByReceipt, withdrawRequest } from './requests';
import { eraseDueUsers } from './schedule';
import { readSubject } from './subject';
import { previewErasure } from './waiting';

export const erasure: Feature = {
  routes: [
    route(api.previewDeletion, ({ db, user }) => previewErasure(db, user.id)),

    route(api.downloadMyData, ({ services, user }) =>
      services.transact((tx) => gather('json', writeJson(tx, user.id))),
    ),

    route(api.downloadMyDataPage, ({ services, user }) =>
      services.transact((tx) => gather('page', writePage(tx, user.id))),
    ),

    route(api.requestDeletion, async ({ db, transact, user, body }) => {
      // Looked for first, so that a resend after a lost reply is not refused for its spent code.
      const pending = await findPending(db, user.id);
      if (pending) return pending;
      const { phone } = await readSubject(db, user.id);
      return spendSmsCode(
        transact,
        { ...body, phone, purpose: 'deletion', userId: user.id },
        (tx) => openRequest(tx, user.id),
      );
    }),

    route(api.getDeletion, async ({ db, user }) =>
      found(await findPending(db, user.id), 'deletion request'),
    ),

    route(api.withdrawDeletion, ({ transact, user }) =>
      transact((tx) => withdrawRequest(tx, user.id)),
    ),

    route(api.checkReceipt, ({ db, params }) => readByReceipt(db, params.receipt)),

    route(adminApi.listDeletions, listDeletions),
    route(adminApi.getDeletionRecord, (call) => readRecord(call, call.params.id)),
    route(adminApi.eraseNow, eraseNow),
  ],
  pages: mountPages,
  jobs: [eraseDueUsers],
};
