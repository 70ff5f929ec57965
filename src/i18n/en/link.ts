export const link = {
  title: 'Join your company',
  message: 'Enter the 8-character link code from your administrator.',
  code: 'Link code',
  deviceName: 'Device name',
  deviceNameHint: 'Your administrator sees this name.',
  submit: 'Link this phone',
  openTour: 'Take a tour first',
  alreadyLinked:
    'This phone is already linked. To use another code, unlink it on the Company tab.',
  codeError: 'Enter all 8 characters: letters A–Z and digits 2–9.',
  errors: {
    invalid_code: 'Code not recognised',
    expired_code:
      'This code has expired or was already used. Ask your administrator for a new one.',
    contract_inactive:
      "Your company's contract isn't active. Ask your administrator.",
    seat_limit:
      "All of your company's seats are in use. Ask your administrator to free one.",
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    unexpected: "This phone couldn't be linked. Try again.",
  },
  relink: {
    title: 'Link this phone again',
    message:
      'Its link to {{company}} has expired or was removed. Ask your administrator for a new code.',
    savedTitle: 'Your work is still on this phone',
    savedMessage: 'Link as {{name}} to carry on and send it.',
    openSavedJobs: 'Open saved jobs',
  },
  savedJobs: {
    title: 'Saved jobs',
    message: 'Read-only until you link',
    action: 'Link again',
  },
  otherMember: {
    title: "Erase {{name}}'s work?",
    message:
      'This code belongs to someone else. Linking with it erases the jobs, photos and voice clips on this phone.',
    confirm: 'Erase and link',
  },
};
