// English texts that several screens share.

export const common = {
  appName: 'Ortolo',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  retry: 'Try again',
  signIn: 'Sign in',
  loading: 'Loading',
  callSupport: 'Call support',
  from: 'From',
  to: 'To',
  passengerCount_one: '{{count}} passenger',
  passengerCount_other: '{{count}} passengers',
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  tabs: { home: 'Home', trips: 'Trips', profile: 'Profile' },
  offline: {
    title: 'Offline',
    message: 'Check your connection.',
    rideMessage: 'Your ride is still booked.',
  },
  map: {
    recenter: 'Re-centre the map',
    toggleSheet: 'Show or hide details',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your bookings and payments are safe. Restart to carry on.',
    restart: 'Restart Ortolo',
  },
};

export const errors = {
  title: 'That didn’t load',
  offlineTitle: 'You’re offline',
  offline: 'We can’t reach Ortolo. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
  rate_limited:
    'That was too many attempts. Please wait a moment and try again.',
  not_found: 'This is no longer available.',
  validation_failed: 'Please check what you entered and try again.',
  dispatch_unavailable:
    'We can’t reach our shuttles right now. Please try again in a moment.',
  processor_unavailable:
    'Card payments aren’t working right now. Please try again in a moment.',
  mail_unavailable:
    'We can’t send e-mails right now. Please try again in a moment.',
};

export const format = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  shortDate: 'ddd D MMM',
  day: 'dddd, D MMMM',
  fullDate: 'D MMMM YYYY',
  minutes: '{{minutes}}\u00a0min',
  percent: '{{value}}%',
};
