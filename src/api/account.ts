import type { ApiClient, Schemas } from './client';

const REVOCATION_TIMEOUT_MS = 5000;

export async function redeemLinkCode(
  api: ApiClient,
  body: Schemas['LinkRequest'],
  idempotencyKey: string,
): Promise<Schemas['LinkResponse']> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await api.post('/link', body, { headers })).data;
}

export async function fetchCompany(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Schemas['CompanyProfile']> {
  return (await api.get('/company', { signal })).data;
}

export async function fetchColleagues(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Schemas['Colleague'][]> {
  return (await api.get('/members', { signal })).data;
}

export async function renewAccessToken(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Schemas['AccessToken']> {
  return (await api.post('/session/refresh', undefined, { signal })).data;
}

/** Takes the token, because the session has already ended on the phone. */
export async function revokeAccessToken(
  api: ApiClient,
  accessToken: string,
): Promise<void> {
  await api.delete('/session', {
    headers: { Authorization: `Bearer ${accessToken}` },
    timeout: REVOCATION_TIMEOUT_MS,
  });
}
