import { Box, Card, Stack, Typography } from '@mui/material';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { type RaRecord, Show } from 'react-admin';
import { Loaded, stayOnError } from './Loaded';

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card component="section" aria-label={title} sx={{ p: 2 }}>
      <Typography variant="subtitle1" component="h2" gutterBottom>
        {title}
      </Typography>
      <Stack spacing={1.5}>{children}</Stack>
    </Card>
  );
}

/** Reads the record that the link names. Until it arrives, `page` may get the list's shorter row. */
export function ShowRecord<Row extends RaRecord>(props: {
  page(record: Row): ReactNode;
}): ReactElement {
  return (
    <Show<Row>
      component="div"
      actions={false}
      queryOptions={stayOnError}
      render={({ record, error }) => <Loaded error={error}>{record && props.page(record)}</Loaded>}
    />
  );
}

/** A record's page: its name, statuses and actions, then panels side by side where there is room. */
export function RecordPage(props: {
  title: string;
  pills: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack spacing={2}>
      <Stack direction="row" sx={{ gap: 1, alignItems: 'center', flexWrap: 'wrap' }}>
        <Typography variant="h5" component="h1" sx={{ overflowWrap: 'anywhere' }}>
          {props.title}
        </Typography>
        <Box sx={{ flexGrow: 1 }}>{props.pills}</Box>
        <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
          {props.actions}
        </Stack>
      </Stack>
      <Box
        sx={{
          display: 'grid',
          gap: 2,
          gridTemplateColumns: 'repeat(auto-fit, minmax(min(420px, 100%), 1fr))',
        }}
      >
        {props.children}
      </Box>
    </Stack>
  );
}

/** Labels and their values. A label with no value is left out. */
export function Facts({ rows }: { rows: Record<string, ReactNode> | ReactNode[][] }): ReactElement {
  const filled = (Array.isArray(rows) ? rows : Object.entries(rows)).filter(
    ([, value]) => value || value === 0,
  );
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'min(160px, 40%) 1fr',
        gap: '8px 16px',
        m: 0,
      }}
    >
      {filled.map(([label, value], index) => (
        <Fragment key={index}>
          <Typography component="dt" variant="body2" color="textSecondary">
            {label}
          </Typography>
          <Typography component="dd" variant="body2" sx={{ m: 0, overflowWrap: 'anywhere' }}>
            {value}
          </Typography>
        </Fragment>
      ))}
    </Box>
  );
}
