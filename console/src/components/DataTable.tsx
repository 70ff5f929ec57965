import {
  type MantineBreakpoint,
  Paper,
  Table,
  VisuallyHidden,
} from '@mantine/core';
import type { Key, ReactElement, ReactNode } from 'react';
import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Aligns the cells right and shows the header to screen readers only. */
  isAction?: boolean;
  /** Hides the column in a viewport narrower than this breakpoint. */
  visibleFrom?: MantineBreakpoint;
}

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  toolbar?: ReactNode;
  footer?: ReactNode;
}

export function DataTable<Row extends { id: Key }>({
  label,
  columns,
  rows,
  toolbar,
  footer,
}: DataTableProps<Row>): ReactElement {
  return (
    <Paper className={classes.card}>
      {toolbar && <div className={classes.toolbar}>{toolbar}</div>}
      <Table aria-label={label} className={classes.table}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, isAction, visibleFrom }) => (
              <Table.Th key={header} visibleFrom={visibleFrom} scope="col">
                {isAction ? <VisuallyHidden>{header}</VisuallyHidden> : header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr key={row.id}>
              {columns.map(({ header, renderCell, isAction, visibleFrom }) => (
                <Table.Td
                  key={header}
                  visibleFrom={visibleFrom}
                  className={isAction ? classes.actionCell : undefined}
                >
                  {renderCell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {footer && <div className={classes.footer}>{footer}</div>}
    </Paper>
  );
}
