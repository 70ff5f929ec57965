export const conflict = {
  title: 'Choose a copy',
  safeTitle: 'No field work is lost',
  safeMessage:
    "The copy you keep decides the plan and any status that both changed. The other copy's statuses, notes, photos and voice clips carry over.",
  copies: { phone: "This phone's copy", company: "Company's copy" },
  keep: {
    phone: "Keep this phone's copy",
    company: "Keep the company's copy",
  },
  kept: {
    phone: "Kept this phone's copy, with the work from both",
    company: "Kept the company's copy, with the work from both",
  },
  changedBy: {
    self: 'Changed by you',
    phone: 'Changed on {{name}}',
    console: 'Changed by {{name}}',
  },
  stopsTitle: 'Stops that differ',
  order: 'Stop order',
  stopAspects: {
    membership: 'In the job',
    place: 'Place',
    window: 'Time window',
    status: 'Status',
    entries: 'Dwell and notes',
    media: 'Photos and voice',
  },
  yes: 'Yes',
  no: 'No',
  none: 'None',
  identical: 'The two copies now match. Keep either one.',
  resolvedTitle: 'Nothing to choose',
  resolvedMessage: 'This job no longer has a conflict.',
};
