export const stop = {
  title: 'Stop {{number}} of {{total}}',
  copyAddress: 'Copy address: {{address}}',
  backToRoute: 'Back to route',
  times: {
    estimatedArrival: 'Arrival · estimate',
    recordedArrival: 'Arrival · recorded',
    bypassed: 'Not on the route',
  },
  status: {
    label: 'Status',
    changedAt: '{{status}} {{time}}',
    addReason: 'Add reason',
    changeReason: 'Change reason',
  },
  withdrawn: {
    title: 'Reassigned to a colleague',
    message:
      "You don't need to go. If you already did, log the visit and your company gets it.",
  },
  archived: {
    title: 'This job is archived',
    message: 'Restore it from the Archive to make changes.',
  },
  missing: {
    title: 'This stop is no longer here',
    message: 'It was removed on this phone or by your company.',
    copyNote: 'Copy note',
    noteCopied: 'Note copied',
  },
  entries: {
    title: 'Dwell and notes',
    count: '{{used}} of {{max}}',
    add: 'Add entry',
    label: 'Entry {{number}}',
    noNote: 'No note',
    empty: 'No notes yet',
    defaultDwell: 'Default dwell {{duration}}',
    total: 'Total dwell {{duration}}',
    limitReached: 'A stop holds {{max}} entries',
    deleted: 'Entry deleted',
  },
  editor: {
    newTitle: 'New entry',
    editTitle: 'Edit entry',
    note: 'Note',
    notePlaceholder: 'What did you find or do?',
    noteLength: '{{length, number}} of {{max, number}} characters',
    noteTooLong:
      'A note holds {{max, number}} characters. Remove {{excess, number}} to save it.',
    dwell: 'Dwell',
    dwellHint: 'Adds to the time planned at this stop.',
    delete: 'Delete entry',
    limitMessage: 'Go back and delete one. This text stays as a draft.',
  },
  draft: {
    label: 'Unsaved draft',
    discard: 'Discard',
    discarded: 'Draft discarded',
    notStoredTitle: "This draft couldn't be stored",
    notStoredMessage:
      'Keep the app open, free some space on the phone, then save.',
  },
  earlierNotes: {
    title: 'Earlier visits',
    showAll: 'Show all {{total}} notes',
  },
};
