export const archive = {
  title: 'Archive',
  listTitle: 'Archived jobs',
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
  view: 'View job',
  restore: 'Restore',
  restoreHint: 'Move it back to your jobs',
  restored: '“{{name}}” is back in your jobs',
  exportHint: 'Share it as a file',
};
