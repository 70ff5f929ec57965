export const jobActions = {
  editPlan: 'Edit job',
  viewPlan: 'View plan',
  copy: {
    titles: { all: 'Duplicate job', unfinished: 'Carry over' },
    all: 'Duplicate',
    unfinished: 'Carry over unfinished stops',
    stopCount_one: '{{count}} stop goes to the new job',
    stopCount_other: '{{count}} stops go to the new job',
    explanation:
      'Time windows and planning notes are copied. Statuses, visit notes, photos and clips stay with this job.',
  },
  share: {
    title: 'Share with a colleague',
    explanation:
      'Your colleague gets a copy of the plan. This job stays yours.',
    send: 'Send a copy',
    sent: 'Sharing with {{name}}',
    queued: "{{name}} gets the job when you're back online",
    emptyTitle: 'No colleagues yet',
    emptyMessage:
      'Members added in the company console appear here after a sync.',
  },
  return: {
    label: 'Return job',
    title: 'Return “{{name}}”?',
    message:
      'It moves to your Archive, and your company sees which stops are unfinished.',
    done: 'Job returned',
  },
  archive: { label: 'Move to Archive', done: 'Job moved to the Archive' },
  delete: {
    title: 'Delete “{{name}}”?',
    message:
      "Its stops, notes, photos and voice clips are removed from this phone. This can't be undone.",
    unsentChanges_one: "{{count}} change hasn't reached your company yet.",
    unsentChanges_other: "{{count}} changes haven't reached your company yet.",
    unsentUploads_one:
      "{{count}} photo or clip isn't uploaded yet and will be lost.",
    unsentUploads_other:
      "{{count}} photos or clips aren't uploaded yet and will be lost.",
    deleted: 'Job deleted',
  },
};
