import { onOrder, type Rows } from '../row';

export const officeRows = {
  getAttention: { who: ['admin'] },
  getGrowth: { who: ['admin'] },
  getCoverage: { who: ['admin'] },
  listAudit: { who: ['admin'], input: () => ({ order: 'oldest', target: 'x' }) },
  getOrderCustomer: { who: ['admin'], input: onOrder() },
  getSettings: { who: ['admin'] },
  updateSettings: {
    who: ['admin'],
    input: () => ({ platformFeePaise: 5_00, operatorName: 'Operator', grievanceContact: 'Desk' }),
  },
} satisfies Rows;
