export const archive = {
  title: 'Archive',
  prompt: 'Unlock the Archive',
  unlock: 'Unlock',
  lock: 'Lock the Archive',
  lockedTitle: 'The Archive is locked',
  lockMessages: {
    locked: "Use your fingerprint, face or this phone's passcode to open it.",
    failed: "The phone couldn't confirm that it's you. Try again.",
    unavailable:
      "This phone has no screen lock. Set a PIN or passcode in the phone's security settings, then try again.",
  },
  emptyTitle: 'Nothing archived yet',
  emptyMessage:
    "Choose Move to Archive in a job's menu to keep it here, behind the lock.",
  backToJobs: 'Back to jobs',
  progress: '{{doneCount}} of {{stopCount}} done',
  view: 'View job',
  restore: 'Restore',
  restoreHint: 'Move it back to your jobs',
  restored: '“{{name}}” is back in your jobs',
  exportHint: 'Share it as a file',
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
