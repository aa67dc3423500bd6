import { reachMap, reachRedraws, unservedSearches } from '../../coverage/tables';
import { dailyFigures, tallies } from '../../figures/tables';
import { balances, platformPayments } from '../../statements/tables';
import { classify } from './classify';
import { concerning } from './links';

export const bookTables = [
  classify(platformPayments, {
    // prettier-ignore
    plain: [
      'id', 'sequence', 'supplierId', 'amountPaise', 'reference', 'entryId', 'reverses', 'day',
      'recordedAt',
    ],
    freeText: [
      {
        column: 'reference',
        writtenAt: platformPayments.recordedAt,
        about: concerning(platformPayments.supplierId, 'supplier'),
      },
    ],
  }),
  classify(reachMap, { plain: ['id', 'reach'] }),
  classify(reachRedraws, { plain: ['id', 'dueAt'] }),
  classify(unservedSearches, { plain: ['day', 'square', 'searches'] }),
  classify(balances, { plain: ['supplierId', 'owedPaise'] }),
  classify(dailyFigures, { plain: ['day', 'figure', 'amount'] }),
  classify(tallies, { plain: ['id', 'day', 'amounts', 'at'] }),
];
