// English texts of sign-in and the first profile.

export const auth = {
  welcome: {
    title: 'Your ride across town, when you need it',
    message:
      'Book a shared shuttle in {{area}} and get picked up around the corner.',
    checkFare: 'Check a fare first',
    expiredTitle: 'Your session has expired',
    expiredMessage: 'Please sign in again.',
  },
  signIn: {
    title: 'Sign in or sign up',
    message: 'We’ll e-mail you a six-digit code. You don’t need a password.',
  },
  email: {
    label: 'E-mail address',
    required: 'Enter your e-mail address.',
    invalid: 'Enter an address like name@example.org.',
    submit: 'Send me a code',
    tooManyCodes:
      'We’ve sent too many codes to this address today. Please try again tomorrow.',
  },
  code: {
    title: 'Check your e-mail',
    message: 'Enter the code that we sent to',
    label: 'Six-digit code',
    hint: 'The code is valid for 10 minutes. Nothing there? Look in your spam folder.',
    checking: 'Checking your code…',
    invalid: 'That code is wrong or has expired. Check it, or get a new one.',
    tooManyAttempts: 'Too many attempts. Please get a new code and try again.',
    resend: 'Send a new code',
    resendIn: 'You can get a new code in {{countdown}}',
    resent: 'We’ve sent you a new code.',
  },
  firstProfile: {
    title: 'Nice to meet you',
    message: 'Your name and number help the driver find you at the stop.',
    submit: 'Continue',
  },
  terms: {
    label: 'I accept the terms of use and have read the privacy notice.',
    required: 'Please accept the terms to continue.',
    changedTitle: 'Our terms have changed',
    changedMessage: 'Please read and accept them to keep booking rides.',
    outdated: 'Our terms have just changed. Please read and accept them again.',
  },
  legalLinks: { terms: 'Terms', privacy: 'Privacy', imprint: 'Imprint' },
};
