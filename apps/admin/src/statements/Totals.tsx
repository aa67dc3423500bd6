import { Box, Card, Typography } from '@mui/material';
import { formatPaise, type StatementTotals } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Loaded } from '../parts/Loaded';
import { useReply } from '../server/use-reply';
import type { View } from './view';

function Figures({ totals }: { totals: StatementTotals }): ReactElement {
  const figures = {
    Orders: totals.orders.toLocaleString('en-IN'),
    Sales: formatPaise(totals.salesPaise),
    Fees: formatPaise(totals.feesPaise),
    Discounts: formatPaise(totals.discountsPaise),
    'Owed to the platform': formatPaise(totals.owedPaise),
    Paid: formatPaise(totals.paidPaise),
    'Outstanding now': formatPaise(totals.outstandingPaise),
  };
  const columns = 'repeat(auto-fit, minmax(110px, 1fr))';
  return (
    <Card component="section" aria-label="Totals" sx={{ p: 2, mb: 2 }}>
      <Box component="dl" sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: columns, m: 0 }}>
        {Object.entries(figures).map(([label, figure]) => (
          <div key={label}>
            <Typography component="dt" variant="caption" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" variant="subtitle1">
              {figure}
            </Typography>
          </div>
        ))}
      </Box>
      <Typography variant="body2" color="textSecondary" sx={{ mt: 1 }}>
        Outstanding covers all time. Below zero, the money is owed to, or was paid to, the supplier.
      </Typography>
    </Card>
  );
}

export function Totals(view: View): ReactElement {
  const { data, error } = useReply(adminApi.getStatementTotals, view);
  return <Loaded error={error}>{data && <Figures totals={data} />}</Loaded>;
}
