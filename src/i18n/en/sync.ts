export const sync = {
  status: {
    offline: 'Offline',
    unreachable: 'Not connected',
    syncing: 'Syncing',
    changesWaiting_one: '{{count}} change waiting',
    changesWaiting_other: '{{count}} changes waiting',
    syncedJustNow: 'Synced just now',
    syncedAt: 'Synced {{time}}',
    neverSynced: 'Not synced yet',
  },
  rejectedBanner: {
    title_one: "{{count}} change wasn't accepted",
    title_other: "{{count}} changes weren't accepted",
    action: 'Review',
  },
};
