import { Box, Typography } from '@mui/material';
import { BarChart } from '@mui/x-charts/BarChart';
import { formatPaise } from '@water/core';
import type { Week } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Panel } from '../parts/Panel';
import { chartColors } from '../theme';
import { FigureTable } from './FigureTable';

interface Props {
  title: string;
  weeks: Week[];
  /** Each bar's parts, by their labels. */
  parts: Record<string, (week: Week) => number>;
  inPaise?: boolean;
}

const shortDay = new Intl.DateTimeFormat('en-IN', {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});
const whole = new Intl.NumberFormat('en-IN');
const compact = new Intl.NumberFormat('en-IN', {
  notation: 'compact',
  maximumSignificantDigits: 3,
});

export function WeeklyChart({ title, weeks, parts, inPaise }: Props): ReactElement {
  const format = (value: number | null): string =>
    (inPaise ? formatPaise : whole.format)(value ?? 0);
  const mondays = weeks.map(({ monday }) => shortDay.format(new Date(monday)));
  const series = Object.entries(parts).map(([label, figureOf]) => ({
    label,
    data: weeks.map(figureOf),
    stack: 'week',
    valueFormatter: format,
  }));
  if (!series.some(({ data }) => data.some(Boolean)))
    return (
      <Panel title={title}>
        <Typography color="textSecondary">None in these weeks.</Typography>
      </Panel>
    );
  return (
    <Panel title={title}>
      <Box role="img" aria-label={`${title}, by week. The figures follow as a table`}>
        <BarChart
          height={200}
          series={series}
          colors={chartColors}
          xAxis={[{ data: mondays, disableTicks: true }]}
          yAxis={[
            {
              width: 52,
              tickNumber: 4,
              tickMinStep: inPaise ? 100 : 1,
              disableLine: true,
              disableTicks: true,
              valueFormatter: (value: number) =>
                inPaise ? `₹${compact.format(value / 100)}` : compact.format(value),
            },
          ]}
          grid={{ horizontal: true }}
          margin={{ top: 10, right: 12, bottom: 0, left: 0 }}
          borderRadius={4}
          skipAnimation
          disableKeyboardNavigation
        />
      </Box>
      <FigureTable
        of={title}
        headings={['Week of', ...Object.keys(parts)]}
        rows={mondays.map((monday, week) => [
          monday,
          ...series.map(({ data }) => format(data[week] ?? 0)),
        ])}
      />
    </Panel>
  );
}
