import { Alert, Stack, Typography } from '@mui/material';
import { formatPaise, type Reply } from '@water/core';
import { type adminApi, type Finding, patternRules } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { formatDay } from '../parts/format';
import { filtered } from '../parts/links';
import { Table } from '../parts/Table';
import { describeRating } from '../suppliers/SupplierList';

type Pattern = Reply<typeof adminApi.listPatterns>['items'][number];

const bases: Record<Finding['basis'], string> = {
  ratings: 'rated orders',
  coupons: 'orders with a coupon',
};
const signs: Record<Finding['signs'][number], string> = {
  fromTwoCustomers: 'came from one or two customers',
  atShop: `went to a door within ${patternRules.atShopMetres} m of the shop’s pin`,
  atTokenPrice: `had an item under ${formatPaise(patternRules.tokenPricePaise)}`,
};

function describe(finding: Finding): string {
  const { orders, customers, basis } = finding;
  const facts = finding.signs.map((sign) => `${finding[sign]} ${signs[sign]}`).join('; ');
  return `Of ${orders} ${bases[basis]}, by ${customers} ${customers === 1 ? 'customer' : 'customers'}: ${facts}.`;
}

export function PatternList(): ReactElement {
  return (
    <>
      <Alert severity="info" sx={{ mt: 1 }}>
        Figures that stand out in the last {patternRules.days} days. They prove nothing: a small
        shop may have two loyal customers, or serve its own building. Being here changes nothing for
        a supplier.
      </Alert>
      <Table<Pattern>
        nothing="Nothing stands out."
        columns={{
          Supplier: (row) => <Link to={`/suppliers/${row.id}/show`}>{row.name}</Link>,
          Rating: describeRating,
          Evidence: (row) =>
            row.findings.map((finding) => (
              <Typography key={finding.basis} variant="body2">
                {describe(finding)}
              </Typography>
            )),
          Since: (row) => formatDay(row.noticedAt),
          'Look at': ({ id: supplierId }) => (
            <Stack direction="row" sx={{ gap: 2 }}>
              <Link to={filtered('reviews', { supplierId })}>Reviews</Link>
              <Link to={filtered('orders', { supplierId })}>Orders</Link>
            </Stack>
          ),
        }}
      />
    </>
  );
}
