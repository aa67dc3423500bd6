import { Box, Stack, Typography } from '@mui/material';
import { adminApi, type Week, WEEKS_CHARTED } from '@water/core/admin';
import type { ReactElement } from 'react';
import { inWords } from '../parts/format';
import { Loaded } from '../parts/Loaded';
import { Panel } from '../parts/Panel';
import { useReply } from '../server/use-reply';
import { CoverageMap } from './CoverageMap';
import { WeeklyChart } from './WeeklyChart';

/** A part for each cause or kind that any of the weeks has. */
function partsOf(
  weeks: Week[],
  counts: 'undelivered' | 'problems',
): Record<string, (week: Week) => number> {
  const names = [...new Set(weeks.flatMap((week) => Object.keys(week[counts])))].sort();
  return Object.fromEntries(
    names.map((name) => [inWords(name), (week: Week) => week[counts][name] ?? 0]),
  );
}

function Charts({ weeks }: { weeks: Week[] }): ReactElement {
  const columns = 'repeat(auto-fill, minmax(min(380px, 100%), 1fr))';
  return (
    <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: columns }}>
      <WeeklyChart title="Orders" weeks={weeks} parts={{ Delivered: (week) => week.orders }} />
      <WeeklyChart
        title="Customers"
        weeks={weeks}
        parts={{ Returning: (week) => week.returningCustomers, New: (week) => week.newCustomers }}
      />
      <WeeklyChart
        title="Sales"
        weeks={weeks}
        parts={{ 'Paid by customers': (week) => week.salesPaise }}
        inPaise
      />
      <WeeklyChart
        title="Fees"
        weeks={weeks}
        parts={{ 'Before discounts': (week) => week.feesPaise }}
        inPaise
      />
      <WeeklyChart
        title="Orders not delivered"
        weeks={weeks}
        parts={partsOf(weeks, 'undelivered')}
      />
      <WeeklyChart
        title="Problems after delivery"
        weeks={weeks}
        parts={partsOf(weeks, 'problems')}
      />
    </Box>
  );
}

export function Growth(): ReactElement {
  const growth = useReply(adminApi.getGrowth);
  const coverage = useReply(adminApi.getCoverage);
  return (
    <Stack spacing={2} sx={{ mt: 4 }}>
      <div>
        <Typography variant="h5" component="h2">
          The last {WEEKS_CHARTED} weeks
        </Typography>
        <Typography variant="body2" color="textSecondary">
          Weeks start on Monday. The last bar is this week so far.
        </Typography>
      </div>
      <Loaded error={growth.error}>{growth.data && <Charts weeks={growth.data.weeks} />}</Loaded>
      <Panel title="Where suppliers deliver">
        <Loaded error={coverage.error}>
          {coverage.data && <CoverageMap coverage={coverage.data} />}
        </Loaded>
      </Panel>
    </Stack>
  );
}
