export const members = {
  title: 'Members',
  description: 'The people in your company, and what each of them can do.',
  add: 'Add member',
  edit: 'Edit member',
  search: 'Search by name or email',
  member: 'Member',
  role: 'Role',
  roles: {
    member: 'Field member',
    admin: 'Administrator',
  },
  invited: 'Invited',
  noContact: 'Never',
  linkCode: 'Link code',
  linkCodeFor: 'Link code for {{name}}',
  actionsFor: 'More actions for {{name}}',
  resendInvitation: 'Resend invitation',
  invitationSent: 'An invitation is on its way to {{email}}',
  empty: {
    title: "It's only you so far",
    message:
      'Add the people who make visits, then give each of them a link code for their phone.',
    action: 'Add your first member',
  },
  form: {
    name: 'Name',
    nameError: 'Enter a name of up to {{max}} characters.',
    roleHints: {
      member: 'Plans, drives and logs visits in the phone app.',
      admin: 'Also shares jobs in the app and signs in to this console.',
    },
    emailHints: {
      member: 'Optional. Lets you send link codes by email.',
      admin: 'Used to sign in. A new administrator gets an invitation here.',
    },
    demotionWarning: 'Saving ends their access to this console at once.',
    added: '{{name}} was added',
  },
  remove: {
    action: 'Remove',
    title: 'Remove {{name}}?',
    message:
      "Their phones and link codes stop working at once, and changes that haven't synced can no longer be sent. The company keeps their synced jobs. This can't be undone.",
    success: '{{name}} was removed',
  },
};
