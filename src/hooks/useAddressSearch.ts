import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  fetchNearbyAddresses,
  geocodeQueries,
  type GeocodeResult,
  type NearbyAddresses,
} from '../api/geo';
import type { Coordinates, Place } from '../domain/geo/types';
import { useAppStore, useServices } from '../services/ServicesContext';
import { debounceQuery } from './debounceQuery';

const DEBOUNCE_MS = 200;
const STALE_TIME_MS = 60_000;

export interface AddressSearch {
  status: 'idle' | 'searching' | 'done' | 'offline' | 'error';
  /** While searching, the result of the previous text. */
  result: GeocodeResult | null;
  region: NearbyAddresses['region'];
  nearbyPlaces: Place[];
  retry: () => void;
}

/** Searches as the user types. `near` ranks candidates and centres `nearbyPlaces`. */
export function useAddressSearch(
  text: string,
  near: Coordinates | null,
): AddressSearch {
  const { api } = useServices();
  const isOnline = useAppStore(state => state.isOnline);
  const query = text.trim();
  const canSearch = isOnline && query !== '';

  const nearby = useQuery({
    queryKey: ['nearbyAddresses', near?.lat, near?.lng],
    queryFn: ({ signal }) => fetchNearbyAddresses(api, near, signal),
    enabled: isOnline,
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
  const search = useQuery({
    queryKey: ['addressSearch', query, near?.lat, near?.lng],
    queryFn: debounceQuery(DEBOUNCE_MS, signal =>
      geocodeQueries(api, [query], near, signal),
    ),
    enabled: canSearch,
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
    // Empty text has empty data, so a cleared result does not return as the placeholder.
    initialData: query === '' ? [] : undefined,
  });

  function getStatus(): AddressSearch['status'] {
    if (!canSearch) {
      return isOnline ? 'idle' : 'offline';
    }
    if (search.isFetching) {
      return 'searching';
    }
    return search.isError ? 'error' : 'done';
  }

  function retryRequests(): void {
    void nearby.refetch();
    if (canSearch) {
      void search.refetch();
    }
  }

  return {
    status: getStatus(),
    result: canSearch ? (search.data?.[0] ?? null) : null,
    region: nearby.data?.region ?? null,
    nearbyPlaces: nearby.data?.places ?? [],
    retry: retryRequests,
  };
}
