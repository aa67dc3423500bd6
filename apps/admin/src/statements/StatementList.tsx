import { Box, Stack, Typography } from '@mui/material';
import {
  type BookedAmounts as Amounts,
  formatPaise,
  type Reply,
  type Statement,
} from '@water/core';
import type { adminApi, SupplierFile } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link, useGetOne } from 'react-admin';
import { formatDay } from '../parts/format';
import { Table } from '../parts/Table';
import { Payments, RecordPayment } from './Payments';
import { Totals } from './Totals';
import { pathOf, useView } from './view';
import { ViewForm } from './ViewForm';

const amountColumns = {
  Sales: (row: Amounts) => formatPaise(row.salesPaise),
  Fees: (row: Amounts) => formatPaise(row.feesPaise),
  Discounts: (row: Amounts) => formatPaise(row.discountsPaise),
  Owed: (row: Amounts) => formatPaise(row.owedPaise),
};

export function StatementList(): ReactElement {
  const view = useView();
  const { supplierId, ...period } = view;
  const supplier = useGetOne<SupplierFile>('suppliers', { id: supplierId }).data;
  return (
    <>
      <ViewForm key={pathOf(view)} {...view} />
      <Stack direction="row" sx={{ mb: 1, gap: 2, alignItems: 'baseline', flexWrap: 'wrap' }}>
        <Typography variant="h6" component="h1" color="primary">
          {supplierId ? (supplier?.name ?? 'One supplier') : 'All suppliers'},{' '}
          {formatDay(period.from)} to {formatDay(period.to)}
        </Typography>
        {supplierId && <Link to={pathOf(period)}>All suppliers</Link>}
        {supplierId && <RecordPayment supplierId={supplierId} />}
      </Stack>
      <Totals {...view} />
      {supplierId && (
        <Box sx={{ mb: 2 }}>
          <Payments key={supplierId} supplierId={supplierId} />
        </Box>
      )}
      {supplierId ? (
        <Table<Reply<typeof adminApi.listStatementInvoices>['items'][number]>
          key="invoices"
          resource="invoices"
          title="Statements"
          filter={{ id: supplierId, ...period }}
          disableSyncWithLocation
          nothing="Nothing was delivered in this period."
          columns={{
            Invoice: (row) => <Link to={`/orders/${row.id}/show`}>{row.invoiceNumber}</Link>,
            Delivered: (row) => formatDay(row.deliveredAt),
            ...amountColumns,
          }}
        />
      ) : (
        <Table<Statement>
          filter={period}
          sort={{ field: 'outstanding', order: 'DESC' }}
          figures={{ Outstanding: 'outstanding' }}
          nothing="There are no suppliers yet."
          columns={{
            Supplier: (row) => (
              <Link to={pathOf({ ...period, supplierId: row.id })}>{row.supplierName}</Link>
            ),
            Orders: (row) => row.orders,
            ...amountColumns,
            Paid: (row) => formatPaise(row.paidPaise),
            Outstanding: (row) => <strong>{formatPaise(row.outstandingPaise)}</strong>,
          }}
        />
      )}
    </>
  );
}
