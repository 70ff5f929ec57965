import type { Place } from '../../src/domain/geo/types';
import demoJson from './demo.json';
import { demoSchema } from './demoSchema';

const demo = demoSchema.parse(demoJson);

export const DEMO_COMPANY = demo.company;
export const DEMO_COMPANIES = [demo.company, ...demo.linkErrorCompanies];
export const DEMO_WEEK = demo.week;

export function getDemoPlace(label: string): Place {
  if (!(label in demo.places)) {
    throw new Error(`places in demo.json has no key "${label}"`);
  }
  const [street, lat, lng] = demo.places[label];
  return { label, address: `${street}, Helsinki`, lat, lng };
}

export const DEMO_PLACES = Object.keys(demo.places).map(getDemoPlace);

export const TEST_LINK_CODES = DEMO_COMPANIES.flatMap(company =>
  company.members.flatMap(({ name, linkCode }) =>
    linkCode?.purpose
      ? [{ code: linkCode.code, purpose: linkCode.purpose, memberName: name }]
      : [],
  ),
);

export const CONSOLE_LOGINS = demo.company.members.flatMap(
  ({ email, password }) => (password ? [{ email, password }] : []),
);

export const SAMPLE_ADDRESSES = [
  'Kaivokatu 1',
  'Bulevardi 8',
  'Vilhonkatu 6',
  'Yrjönkatu 25',
  'Kirkkokatu 20',
  'Rikhardinkatu 2',
];
