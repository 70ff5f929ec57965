import { faFileExcel } from '@fortawesome/free-solid-svg-icons/faFileExcel';
import { Select, Switch, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  assignColumn,
  getDataRows,
  summarizeColumns,
} from '../../../../../src/domain/import/mapping';
import {
  type ColumnMapping,
  STOP_FIELDS,
} from '../../../../../src/domain/import/types';
import { DataTable } from '../../../components/DataTable';
import { IconTile } from '../../../components/IconTile';
import { ItemLabel } from '../../../components/ItemLabel';
import type { Upload } from './readUpload';

const UNUSED_VALUE = 'unused';

interface MappingTableProps {
  upload: Upload;
  onChange: (mapping: ColumnMapping) => void;
}

export function MappingTable({
  upload: { fileName, table, mapping },
  onChange,
}: MappingTableProps): ReactElement {
  const { t } = useTranslation();
  const rowCount = getDataRows(table, mapping).length;
  const fileColumns = summarizeColumns(table, mapping).map(column => ({
    ...column,
    id: column.index,
    name:
      column.header ||
      t('stopImport.mapping.column', { number: column.index + 1 }),
  }));
  const options = [
    ...STOP_FIELDS.map(value => ({
      value,
      label: t(`stopImport.fields.${value}`),
    })),
    { value: UNUSED_VALUE, label: t('stopImport.mapping.ignore') },
  ];

  function selectField(columnIndex: number, value: string | null): void {
    const field = STOP_FIELDS.find(name => name === value) ?? null;
    onChange(assignColumn(mapping, columnIndex, field));
  }

  return (
    <DataTable
      label={t('stopImport.mapping.title')}
      rows={fileColumns}
      toolbar={
        <>
          <ItemLabel
            leading={<IconTile icon={faFileExcel} tone="success" />}
            title={fileName}
            caption={t('stopImport.rowCount', { count: rowCount })}
          />
          <Switch
            label={t('stopImport.mapping.hasHeader')}
            checked={mapping.hasHeader}
            onChange={event =>
              onChange({ ...mapping, hasHeader: event.currentTarget.checked })
            }
          />
        </>
      }
      columns={[
        {
          header: t('dispatch.upload.column'),
          renderCell: ({ name }) => <Text fw={600}>{name}</Text>,
        },
        {
          header: t('dispatch.upload.sample'),
          renderCell: ({ sample }) => (
            <Text c="dimmed" lineClamp={2}>
              {sample}
            </Text>
          ),
        },
        {
          header: t('dispatch.upload.field'),
          renderCell: ({ index, name, field }) => (
            <Select
              aria-label={t('dispatch.upload.fieldFor', { name })}
              allowDeselect={false}
              data={options}
              value={field ?? UNUSED_VALUE}
              onChange={value => selectField(index, value)}
            />
          ),
        },
      ]}
    />
  );
}
