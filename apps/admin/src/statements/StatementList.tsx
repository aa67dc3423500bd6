import { Button, Stack, Typography } from '@mui/material';
import { formatPaise, indianDay, parseIndianDate, type Reply, toIndianDate } from '@water/core';
import { adminApi, type Period, type Statement } from '@water/core/admin';
import { type ReactElement, useState } from 'react';
import { Form, Link, useNotify } from 'react-admin';
import { formatDay } from '../parts/format';
import { IndianDateInput, supplierFilter } from '../parts/inputs';
import { Table } from '../parts/Table';
import { requestFile } from '../server/request';

type Amounts = Omit<Statement, 'supplierName' | 'orders'>;

const amountColumns = {
  Sales: (row: Amounts) => formatPaise(row.salesPaise),
  Fees: (row: Amounts) => formatPaise(row.feesPaise),
  Discounts: (row: Amounts) => formatPaise(row.discountsPaise),
  'Owed to the platform': (row: Amounts) => <strong>{formatPaise(row.owedPaise)}</strong>,
};

function monthSoFar(): Period {
  const to = indianDay(new Date());
  return { from: `${to.slice(0, 8)}01`, to };
}

function Download({ period, supplierId }: { period: Period; supplierId?: string }): ReactElement {
  const notify = useNotify();
  async function save(): Promise<void> {
    const file = await (supplierId
      ? requestFile(adminApi.downloadStatementInvoices, { id: supplierId, ...period })
      : requestFile(adminApi.downloadStatements, period));
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), {
      href,
      download: `${supplierId ? 'invoices' : 'statements'}-${period.from}-to-${period.to}.csv`,
    }).click();
    URL.revokeObjectURL(href);
  }
  return (
    <Button
      variant="contained"
      onClick={() => save().catch((error: Error) => notify(error.message, { type: 'error' }))}
    >
      Download CSV
    </Button>
  );
}

export function StatementList(): ReactElement {
  const [period, setPeriod] = useState(monthSoFar);
  const [supplier, setSupplier] = useState<Statement>();
  return (
    <>
      <Form
        defaultValues={{ from: toIndianDate(period.from), to: toIndianDate(period.to) }}
        onSubmit={({ from = '', to = '' }: Partial<Period>) =>
          setPeriod({ from: parseIndianDate(from) ?? '', to: parseIndianDate(to) ?? '' })
        }
      >
        <Stack
          direction="row"
          sx={{
            mt: 2,
            gap: 2,
            alignItems: 'baseline',
            whiteSpace: 'nowrap',
            '& button': { flexShrink: 0 },
          }}
        >
          <IndianDateInput source="from" label="From" sx={{ maxWidth: 180 }} />
          <IndianDateInput source="to" label="To" sx={{ maxWidth: 180 }} />
          <Button type="submit" variant="outlined">
            Show
          </Button>
          <Download period={period} supplierId={supplier?.id} />
          {supplier && <Button onClick={() => setSupplier(undefined)}>All suppliers</Button>}
        </Stack>
      </Form>
      <Typography variant="h5" component="h1">
        {supplier?.supplierName ?? 'All suppliers'}, {formatDay(period.from)} to{' '}
        {formatDay(period.to)}
      </Typography>
      {supplier ? (
        <Table<Reply<typeof adminApi.listStatementInvoices>['items'][number]>
          key="invoices"
          resource="invoices"
          title="Statements"
          filter={{ id: supplier.id, ...period }}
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
          filters={[supplierFilter]}
          nothing="There are no suppliers yet."
          columns={{
            Supplier: (row) => <Button onClick={() => setSupplier(row)}>{row.supplierName}</Button>,
            Orders: (row) => row.orders,
            ...amountColumns,
          }}
        />
      )}
    </>
  );
}
