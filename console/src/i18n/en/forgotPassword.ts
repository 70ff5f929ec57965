export const forgotPassword = {
  title: 'Reset your password',
  description:
    "Enter the email you sign in with, and we'll send you a link to choose a new password.",
  submit: 'Send link',
  sentTitle: 'Check your email',
  sentMessage:
    'If {{email}} belongs to an administrator, a link is on its way. It works for one hour.',
};
