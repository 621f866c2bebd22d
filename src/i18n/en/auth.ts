export const auth = {
  headline: 'One link,\nfrom recipe to groceries',
  tagline: 'Turn the cooking videos you saved into recipes.',
  email: 'E-mail address',
  emailInvalid: 'Enter an address like name@example.com.',
  sendCode: 'Send me a code',
  noPassword: 'No password, just a 6-digit code.',
  continueWith: 'Continue with {{provider}}',
  codeTitle: 'Check your e-mail',
  codeSent:
    'We sent a 6-digit code to this address. It works for 10\u00A0minutes.',
  code: 'Sign-in code',
  paste: 'Paste',
  nothingToPaste: 'Copy the 6-digit code from the e-mail first.',
  resend: 'Send a new code',
  resendIn: 'Resend in {{seconds}} s',
  resent: 'We sent a new code.',
  signIn: 'Sign in',
};
