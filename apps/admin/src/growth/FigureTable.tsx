import { Box, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import type { ReactElement } from 'react';
import { TOUCH } from '../theme';

interface Props {
  of: string;
  headings: string[];
  /** Each row's name, then its figures. */
  rows: string[][];
}

/** What a drawing shows, as a table that opens under it. */
export function FigureTable({ of, headings, rows }: Props): ReactElement {
  return (
    <details>
      <Box
        component="summary"
        sx={{ lineHeight: `${TOUCH}px`, color: 'primary.main', fontWeight: 600, cursor: 'pointer' }}
      >
        Show the figures
      </Box>
      <Box role="group" aria-label={`${of}, as a table`} tabIndex={0} sx={{ overflowX: 'auto' }}>
        <Table size="small">
          <TableHead>
            <TableRow>
              {headings.map((heading, column) => (
                <TableCell key={heading} align={column ? 'right' : 'left'}>
                  {heading}
                </TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {rows.map(([name, ...figures], row) => (
              <TableRow key={row}>
                <TableCell component="th" scope="row" sx={{ whiteSpace: 'nowrap' }}>
                  {name}
                </TableCell>
                {figures.map((figure, column) => (
                  <TableCell key={column} align="right">
                    {figure}
                  </TableCell>
                ))}
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </Box>
    </details>
  );
}
