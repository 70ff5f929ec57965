export const access = {
  grace: {
    title: "Your company's contract has ended",
    message: 'Everything still works for a few days. Tell your administrator.',
  },
  tour: {
    title: "You're looking at sample jobs",
    message: 'Open the route and its stops. Link this phone to plan your own.',
  },
  readOnly: {
    unlinked: {
      title: "Read-only: this phone isn't linked",
      message: 'Enter a link code to plan and log visits.',
    },
    expired: {
      title: 'Read-only: the contract has expired',
      message:
        'You can still open your jobs. Ask your administrator to renew it.',
    },
    suspended: {
      title: 'Read-only: the contract is suspended',
      message: 'You can still open your jobs. Ask your administrator why.',
    },
  },
  denied: {
    read_only: "Jobs are read-only now, so that wasn't saved.",
    import: "Your company doesn't allow importing.",
    share: "Your company doesn't allow you to share jobs.",
    media: "Your company doesn't allow photos or voice clips.",
    stop_limit: 'That is more stops than your company allows in one job.',
  },
  conflictBanner: {
    title: 'Also changed elsewhere',
    message: 'You can keep logging visits.',
    action: 'Compare',
  },
};
