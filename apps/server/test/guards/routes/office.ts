import { onOrder, onSupplier, type Rows } from '../row';

const period = { from: '2027-01-01', to: '2027-01-31' };

export const officeRows = {
  getAttention: { who: ['admin'] },
  listAudit: { who: ['admin'], input: () => ({ order: 'oldest', target: 'x' }) },
  getOrderCustomer: { who: ['admin'], input: onOrder() },
  getSettings: { who: ['admin'] },
  updateSettings: {
    who: ['admin'],
    input: () => ({ platformFeePaise: 5_00, operatorName: 'Operator', grievanceContact: 'Desk' }),
  },

  listStatements: { who: ['admin'], input: () => period },
  downloadStatements: { who: ['admin'], input: () => period },
  listStatementInvoices: { who: ['admin'], input: onSupplier(period) },
  downloadStatementInvoices: { who: ['admin'], input: onSupplier(period) },
} satisfies Rows;
