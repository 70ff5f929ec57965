import { type AxiosAdapter, AxiosError } from 'axios';
import { ApiError } from '../src/api/client';
import type { Company, Member, Session } from '../src/domain/company/types';
import type { Platform } from '../src/platform/types';
import { createServices, type Services } from '../src/services/createServices';
import type { AppState } from '../src/store/appStore';
import { buildCompany, buildSession } from './builders';
import { type StoredJobs, storeJobs } from './storeJobs';

/**
 * Maps "POST /geocode" to a function from request body to response body. A
 * thrown `ApiError` with a status becomes an error response.
 */
export type ApiHandlers = Record<string, (body: never) => unknown>;

export interface TestServicesOptions extends StoredJobs {
  session?: Session | null;
  company?: Company | null;
  colleagues?: Member[];
  appState?: Partial<AppState>;
  /** A request without a handler fails as a network error. */
  apiHandlers?: ApiHandlers;
}

function createAdapter(apiHandlers: ApiHandlers): AxiosAdapter {
  return async config => {
    const handleRequest =
      apiHandlers[`${config.method?.toUpperCase()} ${config.url}`];
    if (!handleRequest) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      const body = JSON.parse(config.data ?? 'null') as never;
      return { ...response, data: await handleRequest(body) };
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null) {
        throw error;
      }
      const { code, message, status } = error;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status,
        data: { code, message },
      });
    }
  };
}

/** Returns real services for a linked member, which never use the network. */
export async function createTestServices(
  platform: Platform,
  options: TestServicesOptions = {},
): Promise<Services> {
  const {
    session = buildSession(),
    company = buildCompany(),
    colleagues = [],
    apiHandlers = {},
  } = options;
  const services = await createServices(platform, 'http://api.invalid');

  services.api.defaults.adapter = createAdapter(apiHandlers);
  // Garbage-collection timers would keep the Jest process running.
  services.queryClient.setQueryDefaults([], { gcTime: Infinity });

  await storeJobs(platform, options);
  const { memberId, role } = session ?? buildSession();
  const member = company && { id: memberId, name: 'Mika Virtanen', role };
  services.store.setState({
    session,
    company,
    member,
    colleagues,
    ...options.appState,
  });
  return services;
}
