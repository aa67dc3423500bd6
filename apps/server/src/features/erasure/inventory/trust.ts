import { and, eq } from 'drizzle-orm';
import { blocks } from '../../blocks/tables';
import { classify } from './classify';
import { isThem } from './links';

export const trustTables = [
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
