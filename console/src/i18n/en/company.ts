export const company = {
  title: 'Company',
  description:
    'Your contract, and the rules for every phone. Saved changes apply at once.',
  contract: {
    lastDay: 'Contract end date: {{date}}',
    hint: 'Your Siteround provider sets the contract and seats.',
    states: {
      active: 'Contract active',
      grace: 'Grace period',
      expired: 'Contract expired',
      suspended: 'Contract suspended',
    },
  },
  seats: {
    usage: '{{seatsUsed}} of {{seatsAllowed}} seats used',
    hint: 'A member takes one seat, however many phones they link.',
  },
  scopeTitle: 'What your company allows',
  planningTitle: 'Route planning',
  settings: {
    allowsImport: {
      label: 'Import',
      hint: 'Add stops from a spreadsheet, pasted text or a photo, and open job files.',
    },
    allowsMedia: {
      label: 'Photos and voice',
      hint: 'Add photos and voice clips to a stop. Turning this off keeps the existing ones.',
    },
    allowsShare: {
      label: 'Share',
      hint: 'Administrators can send a copy of a job to a colleague from the app.',
    },
    exportAudience: {
      label: 'Export',
      hint: 'Who can save a job, with its notes and photos, as a file.',
    },
    maxStopsPerJob: {
      label: 'Stops per job',
      hint: 'The most stops in one job. Lowering it keeps the stops that jobs already have.',
    },
    travelTimeFactor: {
      label: 'Travel-time factor',
      hint: 'Multiplies road times to allow for traffic and parking. At 1.3, 10 minutes become 13.',
    },
  },
  exportAudiences: {
    nobody: 'Nobody',
    admins: 'Admins only',
    everyone: 'Everyone',
  },
  rangeError: 'Enter {{min}} to {{max, number}}.',
  unsavedChanges: 'You have unsaved changes',
  save: 'Save changes',
};
