export const signIn = {
  title: 'Sign in',
  description:
    'The console is for company administrators. Field members use the phone app.',
  password: 'Password',
  passwordError: 'Enter your password.',
  showPassword: 'Show password',
  submit: 'Sign in',
  forgotPassword: 'Forgot your password?',
  back: 'Back to sign in',
};
