import demo from './demo.json';

export const DEMO_COMPANY = demo.company;

export const TEST_LINK_CODES = [
  demo.company,
  ...demo.linkErrorCompanies,
].flatMap(company =>
  company.members.flatMap(({ name, linkCode }) =>
    linkCode ? [{ ...linkCode, memberName: name }] : [],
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
