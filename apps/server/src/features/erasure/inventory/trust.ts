import { and, eq } from 'drizzle-orm';
import { blocks } from '../../blocks/tables';
import { ratingPatterns } from '../../ratings/tables';
import { invitationMarks } from '../../team/tables';
import { joinRequests } from '../../vetting/tables';
import { adminReason } from './admin-reasons';
import { classify } from './classify';
import { isTheirPhone, isThem } from './links';

const asked = ['businessName', 'addressLine', 'note', 'declineReason'] as const;

export const trustTables = [
  classify(joinRequests, {
    plain: ['id', 'sequence', 'askedAt', 'declinedAt'],
    personal: ['userId', ...asked],
    holdings: [
      {
        kind: 'notes',
        whose: isThem(joinRequests.userId),
        erase: 'rows',
        last: true,
        download: { section: 'joinRequests', columns: [...asked, 'askedAt'] },
      },
      adminReason('declineReason', joinRequests.declineReason, joinRequests.id, 'order').holding,
    ],
    freeText: [{ column: 'addressLine' }, { column: 'note' }, { column: 'declineReason' }],
  }),
  classify(invitationMarks, {
    plain: ['supplierId', 'kind', 'at'],
    personal: ['phone'],
    holdings: [{ kind: 'records', whose: isTheirPhone(invitationMarks.phone), erase: 'rows' }],
  }),
  classify(ratingPatterns, { plain: ['supplierId', 'findings', 'noticedAt', 'dueAt'] }),
  classify(blocks, {
    plain: ['id', 'sequence', 'supplierId', 'madeBy', 'orderNumber', 'at'],
    personal: ['customerId'],
    holdings: (
      [
        ['customer', 'hiddenSuppliers'],
        ['supplier', 'blockingSuppliers'],
      ] as const
    ).map(([madeBy, section]) => ({
      kind: 'records',
      whose: (subject) => and(isThem(blocks.customerId)(subject), eq(blocks.madeBy, madeBy)),
      erase: 'rows',
      download: { section, columns: ['supplierId', 'at'] },
    })),
  }),
];
