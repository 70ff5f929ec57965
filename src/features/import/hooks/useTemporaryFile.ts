import { useEffect } from 'react';
import { usePlatform } from '../../../services/ServicesContext';

/** Deletes the file at `path` when the screen closes. */
export function useTemporaryFile(path: string | null): void {
  const { files } = usePlatform();
  useEffect(
    () => () => {
      if (path) {
        void files.deletePath(path);
      }
    },
    [files, path],
  );
}
