import { Button, Paper, SegmentedControl, Stack, Text } from '@mantine/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  countOpenRows,
  isRowUnreachable,
} from '../../../../../src/domain/import/preview/classifyRows';
import type { ImportPreview } from '../../../../../src/domain/import/preview/importPreview';
import {
  getRowGroup,
  type RowGroup,
  selectVisibleRows,
} from '../../../../../src/domain/import/preview/rowGroups';
import type { ParsedRow } from '../../../../../src/domain/import/types';
import { Banner } from '../../../components/Banner';
import { SearchableTable } from '../../../components/SearchableTable';
import { LabelledProgress } from '../LabelledProgress';
import { StepFooter } from '../StepFooter';
import { RowActions, RowBadge, RowDetails, RowVisit } from './RowCells';
import { RowDialog } from './RowDialog';

const FILTER_GROUPS = ['ready', 'check', 'notFound', 'skipped'] as const;

interface AddressesStepProps {
  preview: ImportPreview;
  onBack: () => void;
  onContinue: () => void;
}

export function AddressesStep({
  preview,
  onBack,
  onContinue,
}: AddressesStepProps): ReactElement {
  const { t } = useTranslation();
  const { rows, counts, isGeocoding } = useStore(preview.store);
  const [selectedGroup, setSelectedGroup] = useState<RowGroup | null>(null);
  const [editedRow, setEditedRow] = useState<ParsedRow | null>(null);
  const openRowCount = countOpenRows(counts);
  const hasUnreachableRows = rows.some(
    ({ status, row }) => status === 'failed' && isRowUnreachable(row),
  );

  useEffect(() => {
    void preview.geocodeRows();
    return preview.cancelGeocoding;
  }, [preview]);

  const filters = (
    <SegmentedControl
      aria-label={t('dispatch.addresses.status')}
      value={selectedGroup ?? 'all'}
      onChange={value =>
        setSelectedGroup(FILTER_GROUPS.find(group => group === value) ?? null)
      }
      data={[
        { value: 'all', label: t('dispatch.addresses.all') },
        ...FILTER_GROUPS.map(group => ({
          value: group,
          label: `${t(`stopImport.groups.${group}`)} ${rows.filter(row => getRowGroup(row) === group).length}`,
        })),
      ]}
    />
  );

  return (
    <Stack gap="lg">
      {isGeocoding && (
        <Paper px={20} py="lg">
          <LabelledProgress
            label={t('stopImport.preview.checking')}
            fraction={1 - counts.pending / rows.length}
          />
        </Paper>
      )}
      {hasUnreachableRows && (
        <Banner tone="error">{t('errors.unreachable')}</Banner>
      )}
      <SearchableTable
        label={t('dispatch.steps.addresses')}
        searchLabel={t('dispatch.addresses.search')}
        filters={filters}
        rows={selectVisibleRows(rows, selectedGroup).map(classified => ({
          ...classified,
          id: classified.row.rowNumber,
        }))}
        getSearchText={({ row }) => `${row.draft.name} ${row.draft.address}`}
        columns={[
          {
            header: t('dispatch.addresses.row'),
            renderCell: ({ id }) => <Text c="dimmed">{id}</Text>,
          },
          {
            header: t('stopImport.fields.address'),
            renderCell: row => (
              <RowDetails classified={row} preview={preview} />
            ),
          },
          {
            header: t('dispatch.addresses.visit'),
            renderCell: ({ row }) => <RowVisit result={row.result} />,
          },
          {
            header: t('dispatch.addresses.status'),
            renderCell: row => <RowBadge group={getRowGroup(row)} />,
          },
          {
            header: t('shell.table.actions'),
            isAction: true,
            renderCell: row => (
              <RowActions
                classified={row}
                preview={preview}
                onEdit={() => setEditedRow(row.row)}
              />
            ),
          },
        ]}
      />
      <StepFooter
        summary={
          openRowCount > 0 && !isGeocoding
            ? t('dispatch.addresses.openRows', { count: openRowCount })
            : ''
        }
        onBack={onBack}
      >
        {hasUnreachableRows && (
          <Button variant="light" onClick={preview.geocodeRows}>
            {t('common.retry')}
          </Button>
        )}
        <Button disabled={isGeocoding || counts.ok === 0} onClick={onContinue}>
          {t('dispatch.addresses.submit', { count: counts.ok })}
        </Button>
      </StepFooter>
      {editedRow && (
        <RowDialog
          row={editedRow}
          preview={preview}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Stack>
  );
}
