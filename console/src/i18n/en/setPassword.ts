export const setPassword = {
  invitation: {
    title: 'Welcome to Siteround',
    description:
      "You're invited to manage {{companyName}}. Choose a password to get started.",
    submit: 'Accept invitation',
  },
  reset: {
    title: 'Choose a new password',
    description:
      'This signs you out of {{companyName}} in every other browser.',
    submit: 'Save and sign in',
  },
  newPassword: 'New password',
  lengthRule: 'Use at least {{min}} characters.',
  expired: {
    title: 'You need a new link',
    action: 'Request a new link',
  },
};
