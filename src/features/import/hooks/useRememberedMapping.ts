import { useQuery } from '@tanstack/react-query';
import { getHeaderKey } from '../../../domain/import/mapping';
import type { ColumnMapping, StopTable } from '../../../domain/import/types';
import { usePlatform } from '../../../services/ServicesContext';

interface RememberedMapping {
  /** Undefined while it loads. */
  initialMapping: ColumnMapping | undefined;
  saveMapping(mapping: ColumnMapping): void;
}

/** Loads and saves the column mapping for the table's set of headers. */
export function useRememberedMapping(
  table: StopTable | undefined,
): RememberedMapping {
  const { settingsStorage } = usePlatform();
  const storageKey = `columnMapping:${table && getHeaderKey(table)}`;
  const { data: storedJson, isPending } = useQuery({
    queryKey: [storageKey],
    queryFn: () => settingsStorage.getItem(storageKey),
    enabled: table !== undefined,
    gcTime: 0,
  });
  const defaultMapping = isPending ? undefined : table?.defaultMapping;

  return {
    initialMapping: storedJson ? JSON.parse(storedJson) : defaultMapping,
    saveMapping(mapping) {
      // Without a header, the key would hold a customer's address.
      void (mapping.hasHeader
        ? settingsStorage.setItem(storageKey, JSON.stringify(mapping))
        : settingsStorage.removeItem(storageKey));
    },
  };
}
