export const linkCodes = {
  title: 'Link codes',
  description: 'A code links one phone to one member.',
  create: 'New link code',
  search: 'Search by member',
  status: 'Status',
  statuses: {
    active: 'Active',
    used: 'Used',
    expired: 'Expired',
    revoked: 'Revoked',
  },
  created: 'Created',
  expires: 'Expiry',
  empty: {
    title: 'No link codes',
    message:
      'Create a code for a member to enter or scan on their phone. Past codes are listed here for 30 days.',
    action: 'Create a link code',
  },
  form: {
    hint: 'The code works once, within 7 days.',
    chooseMember: 'Choose a member',
    memberError: 'Choose who the code is for.',
    sendMail: 'Also send it by email',
    seatsFull:
      "All seats are in use. This member can't link a phone until one is free.",
    submit: 'Create code',
  },
  issued: {
    title: 'Link code for {{name}}',
    hint: "Scan it with the phone's camera, or type it into the app. It won't be shown again.",
    qrCode: 'QR code that opens the app',
    expiry: 'Works once, until {{time}}',
    mailed: 'On its way to {{email}}',
    copy: 'Copy code',
    copied: 'Copied',
    copyFailed: "Couldn't copy. Select the code and copy it yourself.",
    done: 'Done',
  },
  revoke: {
    action: 'Revoke',
    actionFor: 'Revoke the code for {{name}}',
    title: 'Revoke this code?',
    message:
      '{{name}} will need a new code to link a phone. Phones that are already linked keep working.',
    success: 'The code was revoked',
  },
};
