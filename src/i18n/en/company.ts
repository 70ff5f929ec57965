export const company = {
  roles: { member: 'Field member', admin: 'Administrator' },
  contract: {
    active: 'Contract active',
    grace: 'Grace period',
    expired: 'Contract expired',
    suspended: 'Contract suspended',
  },
  seats: 'Seats used',
  seatCount: '{{seatsUsed}} of {{seatsAllowed}}',
  scope: {
    title: 'What your company allows',
    import: 'Import',
    export: 'Export',
    share: 'Share',
    media: 'Photos and voice',
    maxStopsPerJob: 'Stops per job',
    allowed: 'Allowed',
    adminsOnly: 'Admins only',
    denied: 'Not allowed',
  },
  thisPhone: 'This phone',
  linkedAs: 'Linked as {{name}}',
  unlink: {
    label: 'Unlink',
    title: 'Unlink this phone?',
    message:
      "All jobs, photos and voice clips are erased from this phone. Your company keeps what was sent. You'll need a new link code to join again.",
    offline:
      "You're offline, so ask your administrator to remove this phone and free its seat.",
    confirmUnsent: 'Unlink anyway',
  },
};
