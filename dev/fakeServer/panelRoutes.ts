import { Hono } from 'hono';
import { ApiError } from '../../src/api/client';
import type { CompanyAccess } from '../controls/companyAccess';
import type { ServerFaults } from '../controls/serverFaults';
import { companySeedSchema } from '../data/demoSchema';
import { CLOSE_CODES, closeSockets, publishEvent } from './events';
import { renderError } from './middleware';
import {
  type CompanyRecord,
  createCompany,
  createDemoState,
  listDevices,
  type ServerState,
} from './state';

function getCompany(state: ServerState, id: string): CompanyRecord {
  const company = state.companiesById.get(id);
  if (!company) {
    throw new ApiError('company_not_found', `No company has the id ${id}`, 404);
  }
  return company;
}

function getAccess({ contractState, scope }: CompanyRecord): CompanyAccess {
  return { contractState, ...scope };
}

function updateAccess(
  company: CompanyRecord,
  changes: Partial<CompanyAccess>,
): void {
  const { contractState, ...scope } = { ...getAccess(company), ...changes };
  Object.assign(company, { contractState, scope });
  publishEvent(company.devices, { type: 'company' });
}

function updateFaults(
  state: ServerState,
  changes: Partial<ServerFaults>,
): void {
  state.faults = { ...state.faults, ...changes };
  if (state.faults.isUnreachable || state.faults.isRefusing) {
    closeSockets(listDevices(state), CLOSE_CODES.tryAgainLater);
  }
}

/** The routes of siteround_dev/panel_api.py, and `/faults`. */
export function createPanelApp(state: ServerState): Hono {
  return new Hono()
    .onError(renderError)
    .post('/reset', context => {
      closeSockets(listDevices(state), CLOSE_CODES.unauthorized);
      Object.assign(state, createDemoState());
      return context.body(null, 204);
    })
    .post('/companies', async context => {
      const seed = companySeedSchema.parse(await context.req.json());
      const company = createCompany(seed);
      state.companiesById.set(company.id, company);
      const memberIds = company.members.map(member => member.id);
      return context.json(memberIds, 201);
    })
    .get('/companies/:id/access', context =>
      context.json(getAccess(getCompany(state, context.req.param('id')))),
    )
    .patch('/companies/:id/access', async context => {
      const company = getCompany(state, context.req.param('id'));
      updateAccess(company, await context.req.json());
      return context.json(getAccess(company));
    })
    .get('/faults', context => context.json(state.faults))
    .patch('/faults', async context => {
      updateFaults(state, await context.req.json());
      return context.json(state.faults);
    });
}
