export const devices = {
  title: 'Devices',
  description:
    'The phones linked to your company. Revoke one that is lost or replaced.',
  search: 'Search by device or member',
  device: 'Device',
  linked: 'Linked',
  lastContact: 'Last contact',
  empty: {
    title: 'No phones are linked',
    message:
      'A phone appears here once a member enters a link code in the app.',
    action: 'Go to link codes',
  },
  revoke: {
    action: 'Revoke',
    actionFor: 'Revoke {{name}}',
    title: 'Revoke {{name}}?',
    message:
      'The phone stops syncing at once. Jobs already on it stay readable, and its waiting changes are sent if {{name}} links it again with a new code.',
    success: '{{name}} was revoked',
  },
};
