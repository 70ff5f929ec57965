import {
  parseAddressLines,
  parseStopText,
  readStopTable,
} from '../domain/import/stopTable';
import type { StopTable } from '../domain/import/types';
import type { ImportSource } from '../navigation/types';
import type { FileStore } from '../platform/files';
import { openStoredFile } from '../platform/storedFiles';

/** The picker and the preview share this query, so a file is parsed once. */
export function getStopTableQuery(
  files: FileStore,
  source: ImportSource,
): { queryKey: unknown[]; queryFn: () => Promise<StopTable> } {
  return {
    queryKey: ['stopTable', source],
    async queryFn() {
      switch (source.kind) {
        case 'file':
          return readStopTable(await openStoredFile(files, source.path));
        case 'text':
          return parseStopText(source.text);
        case 'lines':
          return parseAddressLines(source.lines);
      }
    },
  };
}
