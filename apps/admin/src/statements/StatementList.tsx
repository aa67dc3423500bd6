import { Button, Stack, Typography } from '@mui/material';
import { formatPaise, indianDay, parseIndianDate, type Reply, toIndianDate } from '@water/core';
import { adminApi, type Period, type Statement, type SupplierFile } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Form, Link, useGetOne, useMatch, useNavigate, useNotify } from 'react-admin';
import { formatDay } from '../parts/format';
import { IndianDateInput, notBefore, supplierFilter } from '../parts/inputs';
import { Table } from '../parts/Table';
import { requestFile } from '../server/request';

type Amounts = Omit<Statement, 'supplierName' | 'orders'>;

const amountColumns = {
  Sales: (row: Amounts) => formatPaise(row.salesPaise),
  Fees: (row: Amounts) => formatPaise(row.feesPaise),
  Discounts: (row: Amounts) => formatPaise(row.discountsPaise),
  'Owed to the platform': (row: Amounts) => <strong>{formatPaise(row.owedPaise)}</strong>,
};

interface View extends Period {
  supplierId?: string;
}

const pathOf = ({ from, to, supplierId = '' }: View): string =>
  `/statements/${from}/${to}/${supplierId}`;

/** The link holds the period and the supplier. Without them it is everyone's month so far. */
function useView(): View {
  const {
    from = '',
    to = '',
    supplierId,
  } = useMatch({ path: '/statements/:from/:to/:supplierId?' })?.params ?? {};
  const today = indianDay(new Date());
  return {
    from: parseIndianDate(from) ?? `${today.slice(0, 8)}01`,
    to: parseIndianDate(to) ?? today,
    supplierId,
  };
}

function Download({ supplierId, ...period }: View): ReactElement {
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

function PeriodForm(view: View): ReactElement {
  const navigate = useNavigate();
  const show = ({ from = '', to = '' }: Partial<Period>): void =>
    navigate(pathOf({ ...view, from: parseIndianDate(from) ?? '', to: parseIndianDate(to) ?? '' }));
  const width = { width: 140, minWidth: 0 };
  return (
    <Form
      defaultValues={{ from: toIndianDate(view.from), to: toIndianDate(view.to) }}
      onSubmit={show}
    >
      <Stack direction="row" sx={{ columnGap: 1, mb: 1, alignItems: 'baseline', flexWrap: 'wrap' }}>
        <IndianDateInput source="from" label="From" sx={width} />
        <IndianDateInput source="to" label="To" sx={width} alsoValidate={notBefore('from')} />
        <Button type="submit" variant="outlined">
          Show
        </Button>
        <Download {...view} />
      </Stack>
    </Form>
  );
}

export function StatementList(): ReactElement {
  const view = useView();
  const { supplierId, ...period } = view;
  const supplier = useGetOne<SupplierFile>('suppliers', { id: supplierId }).data;
  return (
    <>
      <PeriodForm key={pathOf(view)} {...view} />
      <Stack direction="row" sx={{ mb: 1, gap: 2, alignItems: 'baseline', flexWrap: 'wrap' }}>
        <Typography variant="h6" component="h1" color="primary">
          {supplierId ? (supplier?.name ?? 'One supplier') : 'All suppliers'},{' '}
          {formatDay(period.from)} to {formatDay(period.to)}
        </Typography>
        {supplierId && <Link to={pathOf(period)}>All suppliers</Link>}
      </Stack>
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
          filters={[supplierFilter]}
          nothing="There are no suppliers yet."
          columns={{
            Supplier: (row) => (
              <Link to={pathOf({ ...period, supplierId: row.id })}>{row.supplierName}</Link>
            ),
            Orders: (row) => row.orders,
            ...amountColumns,
          }}
        />
      )}
    </>
  );
}
