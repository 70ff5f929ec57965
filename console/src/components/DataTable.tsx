import { Paper, Table, VisuallyHidden } from '@mantine/core';
import type { Key, ReactElement, ReactNode } from 'react';
import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Aligns the cells right and shows the header to screen readers only. */
  isAction?: boolean;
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
            {columns.map(({ header, isAction }) => (
              <Table.Th key={header} scope="col">
                {isAction ? <VisuallyHidden>{header}</VisuallyHidden> : header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr key={row.id}>
              {columns.map(({ header, renderCell, isAction }) => (
                <Table.Td
                  key={header}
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
