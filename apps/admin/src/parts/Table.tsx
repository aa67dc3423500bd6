import { Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, List, type ListProps, Pagination, type RaRecord } from 'react-admin';

interface TableProps<Row extends RaRecord> extends Omit<ListProps, 'children'> {
  columns: Record<string, (row: Row) => ReactNode>;
  /** The column that turns the list between newest and oldest first. */
  sortBy?: string;
  /** Said when there are no rows. */
  nothing: string;
  opens?: boolean;
}

/** A list that the server pages, sorts and filters. */
export function Table<Row extends RaRecord>({
  columns,
  sortBy,
  nothing,
  opens,
  ...list
}: TableProps<Row>): ReactElement {
  return (
    <List
      perPage={25}
      sort={{ field: 'age', order: 'DESC' }}
      pagination={<Pagination rowsPerPageOptions={[]} />}
      exporter={false}
      empty={false}
      storeKey={false}
      {...list}
    >
      <DataTable<Row>
        bulkActionButtons={false}
        rowClick={opens ? undefined : false}
        size="medium"
        empty={<Typography sx={{ p: 3 }}>{nothing}</Typography>}
      >
        {Object.entries(columns).map(([label, render]) => (
          <DataTable.Col<Row>
            key={label}
            label={label}
            source={label === sortBy ? 'age' : undefined}
            render={render}
          />
        ))}
      </DataTable>
    </List>
  );
}
