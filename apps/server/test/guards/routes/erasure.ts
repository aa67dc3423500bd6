import { api } from '@water/core';
import { FIXED_SMS_CODE } from '../../../src/modes/trial-config';
import { everyone, type Rows, signedIn } from '../row';

export const erasureRows = {
  previewDeletion: { who: signedIn },
  downloadMyData: { who: signedIn },
  downloadMyDataPage: { who: signedIn },
  requestDeletion: {
    who: signedIn,
    input: () => ({ code: '000000' }),
    async ready({ market }) {
      const by = await market.person();
      await by.call(api.requestSmsCode, { phone: by.phone, purpose: 'deletion' });
      return { by, code: FIXED_SMS_CODE };
    },
  },
  getDeletion: { who: ['leaver'] },
  withdrawDeletion: { who: ['leaver'], spoils: true },
  checkReceipt: { who: everyone, input: ({ deletion }) => ({ receipt: deletion.receipt }) },

  listDeletions: { who: ['admin'] },
  getDeletionRecord: { who: ['admin'], input: ({ deletion }) => ({ id: deletion.id }) },
  eraseNow: { who: ['admin'], input: ({ deletion }) => ({ id: deletion.id }), spoils: true },
} satisfies Rows;
