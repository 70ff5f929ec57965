import { readLocalStorageValue } from '@mantine/hooks';
import { createBlobSource } from '../../../../../src/domain/files/byteSource';
import { FileError } from '../../../../../src/domain/files/FileError';
import {
  getDataRows,
  getHeaderKey,
} from '../../../../../src/domain/import/mapping';
import { readStopTable } from '../../../../../src/domain/import/stopTable';
import type {
  ColumnMapping,
  StopTable,
} from '../../../../../src/domain/import/types';
import { MAX_DISPATCH_ROW_COUNT } from '../plan/settings';

export interface Upload {
  fileName: string;
  table: StopTable;
  mapping: ColumnMapping;
}

function getMappingKey(table: StopTable): string {
  return `siteround-console-mapping:${getHeaderKey(table)}`;
}

/** Rejects with `FileError`. */
export async function readUpload(file: File): Promise<Upload> {
  const table = await readStopTable(createBlobSource(file));
  const mapping = readLocalStorageValue({
    key: getMappingKey(table),
    defaultValue: table.defaultMapping,
  });
  if (getDataRows(table, mapping).length > MAX_DISPATCH_ROW_COUNT) {
    throw new FileError({
      code: 'too_many_rows',
      limit: MAX_DISPATCH_ROW_COUNT,
    });
  }
  return { fileName: file.name, table, mapping };
}

/** Without a header, the key would be the text of a customer's row. */
export function saveMapping({ table, mapping }: Upload): void {
  if (mapping.hasHeader) {
    localStorage.setItem(getMappingKey(table), JSON.stringify(mapping));
  }
}
