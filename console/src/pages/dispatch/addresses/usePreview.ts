import { useMemo } from 'react';
import { geocodeQueries } from '../../../../../src/api/geo';
import { parseRows } from '../../../../../src/domain/import/parseRows';
import {
  createImportPreview,
  type ImportPreview,
} from '../../../../../src/domain/import/preview/importPreview';
import { useAdminClient } from '../../../api/client';
import type { Upload } from '../upload/readUpload';

/** A new file or mapping starts a new preview. */
export function usePreview(upload: Upload | null): ImportPreview {
  const client = useAdminClient();
  return useMemo(
    () =>
      createImportPreview(
        upload ? parseRows(upload.table, upload.mapping) : [],
        { start: null, existingPlaces: [], maxStopCount: Infinity },
        (queries, near, signal) =>
          geocodeQueries(client, queries, near, signal),
      ),
    [client, upload],
  );
}
