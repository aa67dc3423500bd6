import { Button, Stack, type SxProps, type Theme, Typography } from '@mui/material';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import {
  DataTable,
  Link,
  LinkBase,
  List,
  type ListProps,
  Pagination,
  type RaRecord,
  TopToolbar,
  useGetPathForRecord,
  useListContext,
} from 'react-admin';
import { color } from '../theme';
import { Loaded, stayOnError } from './Loaded';

interface TableProps<Row extends RaRecord> extends Omit<ListProps, 'children'> {
  columns: Record<string, (row: Row) => ReactNode>;
  /** The column that turns the list between newest and oldest first. */
  sortBy?: string;
  /** Columns of figures that the server sorts by, each with its name for `sort`. */
  figures?: Partial<Record<string, string>>;
  /** Said when there are no rows. */
  nothing: string;
  opens?: boolean;
  /** The label of the button that leads to the form for a new one. */
  creates?: string;
}

/** Where columns would not fit, each row is a block of labelled lines. */
const stackedWhenNarrow: SxProps<Theme> = ({ breakpoints }) => ({
  overflowX: 'auto',
  [breakpoints.down('md')]: {
    '& thead th:not(:has([role=button])), & td:empty': { display: 'none' },
    '& table, & tbody, & tbody tr': { display: 'block' },
    '& thead, & thead tr': { display: 'flex', flexWrap: 'wrap' },
    '& thead th': { border: 0, pb: 0 },
    '& tbody tr': { py: 1.5, borderBottom: 1, borderColor: 'divider' },
    '& td': {
      display: 'flow-root',
      maxWidth: 'none',
      py: 0.5,
      pl: 14,
      border: 0,
      overflowWrap: 'anywhere',
    },
    '& td::before': {
      content: 'attr(data-label)',
      float: 'left',
      width: 88,
      ml: -12,
      color: color.muted,
    },
  },
});

/** A row opens on a click; this is the way in for a keyboard, or to a new tab. */
function RowLink({ children }: { children: ReactNode }): ReactElement {
  return (
    <Link to={useGetPathForRecord() || ''} onClick={(event: MouseEvent) => event.stopPropagation()}>
      {children}
    </Link>
  );
}

function NoRows({ sentence }: { sentence: string }): ReactElement {
  const { filterValues, setFilters } = useListContext();
  return (
    <Stack spacing={2} sx={{ p: 3, alignItems: 'start' }}>
      <Typography>{sentence}</Typography>
      {Object.keys(filterValues).length > 0 && (
        <Button variant="outlined" onClick={() => setFilters({})}>
          Show all
        </Button>
      )}
    </Stack>
  );
}

/** With no data, react-admin would count a full page of rows. */
function Pages(): ReactElement | undefined {
  return useListContext().data && <Pagination rowsPerPageOptions={[]} />;
}

/** A list that the server pages, sorts and filters. */
export function Table<Row extends RaRecord>({
  columns,
  sortBy,
  figures = {},
  nothing,
  opens,
  creates,
  ...list
}: TableProps<Row>): ReactElement {
  const rows = (
    <DataTable<Row>
      bulkActionButtons={false}
      rowClick={opens ? undefined : false}
      hover={Boolean(opens)}
      size="medium"
      sx={stackedWhenNarrow}
      empty={<NoRows sentence={nothing} />}
    >
      {Object.entries(columns).map(([label, render], index) => (
        <DataTable.Col<Row>
          key={label}
          label={label}
          data-label={label}
          source={label === sortBy ? 'age' : figures[label]}
          sortByOrder={label in figures ? 'DESC' : undefined}
          render={opens && index === 0 ? (row) => <RowLink>{render(row)}</RowLink> : render}
        />
      ))}
    </DataTable>
  );
  const createButton = (
    <TopToolbar>
      <Button variant="contained" component={LinkBase} to="create">
        {creates}
      </Button>
    </TopToolbar>
  );
  return (
    <List
      perPage={25}
      sort={{ field: 'age', order: 'DESC' }}
      pagination={<Pages />}
      actions={Boolean(creates) && createButton}
      exporter={false}
      empty={false}
      storeKey={false}
      queryOptions={stayOnError}
      render={({ data, error }) => <Loaded error={error}>{data && rows}</Loaded>}
      {...list}
    />
  );
}
