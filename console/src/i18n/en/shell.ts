export const shell = {
  navigation: {
    fieldWork: 'Field work',
    administration: 'Administration',
  },
  account: 'Account menu',
  preferences: 'Language and appearance',
  appearance: 'Appearance',
  colorSchemes: {
    auto: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  signOut: 'Sign out',
  saved: 'Changes saved',
  todayAt: 'Today {{time}}',
  loadFailed: "Couldn't load this page",
  refreshFailed: "Couldn't refresh. What you see may be out of date.",
  email: {
    label: 'Email',
    error: 'Enter an email address, like name@example.com.',
  },
  table: {
    actions: 'Actions',
    rowCount: '{{count, number}} in total',
    matchCount: '{{count, number}} found',
    noMatches: 'Nothing matches your search.',
    nextPage: 'Next page',
    previousPage: 'Previous page',
  },
  contract: {
    grace:
      'Your contract has ended. Everything keeps working through {{date}}. Contact your Siteround provider to renew it.',
    expired:
      'Your contract has expired, so phones are read-only. Contact your Siteround provider to renew it.',
    suspended:
      'Your contract is suspended, so phones are read-only. Contact your Siteround provider.',
  },
  notFound: {
    pageTitle: 'Page not found',
    title: 'Nothing at this address',
    message: 'The link may be mistyped or out of date.',
    action: 'Go to the home page',
  },
  crash: {
    message: 'Your saved changes are safe. Reload the page to carry on.',
    action: 'Reload',
  },
};
