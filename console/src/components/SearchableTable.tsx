import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Pagination, Text, TextInput } from '@mantine/core';
import { type Key, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type DataTableProps } from './DataTable';

const PAGE_SIZE = 25;

interface SearchableTableProps<Row> extends Pick<
  DataTableProps<Row>,
  'label' | 'columns' | 'rows'
> {
  searchLabel: string;
  getSearchText: (row: Row) => string;
  /** Controls beside the search field. */
  filters?: ReactNode;
}

/** A DataTable that filters and paginates `rows` in the browser. */
export function SearchableTable<Row extends { id: Key }>({
  rows,
  searchLabel,
  getSearchText,
  filters,
  ...tableProps
}: SearchableTableProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedPage, setSelectedPage] = useState(1);

  const searchTerm = searchText.trim().toLowerCase();
  const matchingRows = rows.filter(row =>
    getSearchText(row).toLowerCase().includes(searchTerm),
  );
  const pageCount = Math.ceil(matchingRows.length / PAGE_SIZE);
  const page = Math.min(selectedPage, pageCount);

  const toolbar = (
    <>
      <TextInput
        type="search"
        flex="1 1 180px"
        maw={320}
        aria-label={searchLabel}
        placeholder={searchLabel}
        leftSection={<FontAwesomeIcon icon={faMagnifyingGlass} size="sm" />}
        value={searchText}
        onChange={event => {
          setSearchText(event.currentTarget.value);
          setSelectedPage(1);
        }}
      />
      {filters}
      <Text c="dimmed" size="sm" aria-live="polite">
        {t(searchTerm ? 'shell.table.matchCount' : 'shell.table.rowCount', {
          count: matchingRows.length,
        })}
      </Text>
    </>
  );
  const pagination = pageCount > 1 && (
    <Pagination
      total={pageCount}
      value={page}
      onChange={setSelectedPage}
      getControlProps={control => ({
        'aria-label': t(
          control === 'next'
            ? 'shell.table.nextPage'
            : 'shell.table.previousPage',
        ),
      })}
    />
  );

  return (
    <DataTable
      {...tableProps}
      rows={matchingRows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
      toolbar={toolbar}
      footer={
        pageCount === 0 ? (
          <Text c="dimmed" py="xxl">
            {t('shell.table.noMatches')}
          </Text>
        ) : (
          pagination
        )
      }
    />
  );
}
