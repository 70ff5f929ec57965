import { AxiosError } from 'axios';
import type { Company, Member, Session } from '../src/domain/company/types';
import type { Platform } from '../src/platform/types';
import { createServices, type Services } from '../src/services/createServices';
import type { AppState } from '../src/store/appStore';
import { buildCompany, buildSession } from './builders';
import { type StoredJobs, storeJobs } from './storeJobs';

/** Maps "POST /geocode" to a function from request body to response body. */
export type ApiHandlers = Record<string, (body: never) => unknown>;

export interface TestServicesOptions extends StoredJobs {
  session?: Session | null;
  company?: Company | null;
  colleagues?: Member[];
  appState?: Partial<AppState>;
  /** A request without a handler fails as a network error. */
  apiHandlers?: ApiHandlers;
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

  services.api.defaults.adapter = async config => {
    const handleRequest =
      apiHandlers[`${config.method?.toUpperCase()} ${config.url}`];
    if (!handleRequest) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const data = await handleRequest(
      JSON.parse(config.data ?? 'null') as never,
    );
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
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
