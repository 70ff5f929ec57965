import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createContext, useContext } from 'react';
import { type ApiClient, createApiClient } from '../../../src/api/client';
import { SESSION_QUERY_KEY } from './queryClient';

export const AdminClientContext = createContext<ApiClient | null>(null);

/** Paths are relative to /admin. The session cookie authenticates them. */
export function createAdminClient(
  queryClient: QueryClient,
  i18n: I18n,
): ApiClient {
  const client = createApiClient({
    baseUrl: '/admin',
    getAccessToken: () => null,
    onUnauthorized: () => queryClient.setQueryData(SESSION_QUERY_KEY, null),
  });
  client.interceptors.request.use(request => {
    // The API's CSRF check requires this header.
    request.headers['X-Requested-With'] = 'XMLHttpRequest';
    // The API writes mail in this language.
    request.headers['Accept-Language'] = i18n.language;
    return request;
  });
  return client;
}

export function useAdminClient(): ApiClient {
  const client = useContext(AdminClientContext);
  if (!client) {
    throw new Error('useAdminClient requires an AdminClientContext provider');
  }
  return client;
}
