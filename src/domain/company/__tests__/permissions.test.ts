import { buildCompany, buildSession } from '../../../../testing/builders';
import { computePermissions } from '../permissions';

const adminSession = buildSession({ role: 'admin' });

it('is read-only without a session', () => {
  expect(computePermissions(null, buildCompany())).toMatchObject({
    readOnlyReason: 'unlinked',
    canEdit: false,
  });
});

it.each([
  ['active', null],
  ['grace', null],
  ['expired', 'expired'],
  ['suspended', 'suspended'],
])('maps the contract state %s to the reason %s', (contractState, expected) => {
  const company = buildCompany({ contractState });

  expect(computePermissions(adminSession, company).readOnlyReason).toBe(
    expected,
  );
});

it.each([
  ['import', 'canImport'],
  ['export', 'canExport'],
  ['share', 'canShare'],
  ['media', 'canAddMedia'],
])('with scope.%s off, denies only %s', (flag, permission) => {
  const company = buildCompany({ scope: { [flag]: false } });

  expect(computePermissions(adminSession, company)).toMatchObject({
    canImport: true,
    canExport: true,
    canShare: true,
    canAddMedia: true,
    [permission]: false,
  });
});

it('denies sharing to a member who is not an admin', () => {
  const session = buildSession({ role: 'member' });

  expect(computePermissions(session, buildCompany()).canShare).toBe(false);
});
