// English texts of the Profile tab and its screens.

export const profile = {
  title: 'Profile',
  edit: 'Edit',
  tooLong: 'Use at most {{maxLength}} characters.',
  guest: {
    title: 'You’re browsing as a guest',
    message:
      'Sign in to book rides, follow your shuttle and save your favourite places.',
  },
  contact: {
    title: 'Edit profile',
    name: 'Name',
    nameRequired: 'Enter your name.',
    phone: 'Phone number',
    phoneHint: 'We only call you about a ride.',
    phoneRequired: 'Enter your phone number.',
    phoneInvalid: 'Enter a valid number, including the area code.',
    emailNote: 'You sign in with this address, and receipts are sent to it.',
  },
  savedPlaces: {
    title: 'Saved places',
    emptyTitle: 'Add home or work',
    emptyMessage:
      'Save the places that you often travel to, and book a ride in three taps.',
    add: 'Add a place',
    addTitle: 'Save this place',
    label: 'Name of the place',
    labelPlaceholder: 'e.g. Gym',
    labelRequired: 'Give this place a name.',
    limitReached:
      'Your list of saved places is full. Delete one to make room for this place.',
    renameTitle: 'Rename place',
    renamePlace: 'Rename {{label}}, {{address}}',
    deletePlace: 'Delete {{label}}',
    deleteTitle: 'Delete “{{label}}”?',
    deleteMessage: '{{address}} will no longer be suggested when you search.',
    delete: 'Delete place',
  },
  paymentMethods: {
    title: 'Payment methods',
    emptyTitle: 'No card yet',
    emptyMessage:
      'Add a credit or debit card now, so that your first booking is quicker.',
    default: 'Default',
    note: 'The fare is reserved on your default card when you book, and charged after the ride.',
    removeCard: 'Remove {{card}}',
    removeTitle: 'Remove this card?',
    removeMessage:
      '{{card}} will be removed. A ride that you’ve already booked with this card is still charged to it.',
    removeLink: 'Remove',
    remove: 'Remove card',
  },
  language: {
    title: 'Language',
    names: { de: 'German', en: 'English' },
    note: 'This is also the language of your e-mails and receipts.',
  },
  notifications: {
    title: 'Notifications',
    on: 'On',
    off: 'Off',
    rideUpdates: {
      title: 'Ride updates',
      description: 'When your shuttle is on its way, arrives or is cancelled',
    },
    delays: {
      title: 'Delays',
      description: 'When your drop-off moves by 5\u00a0minutes or more',
    },
    reminders: {
      title: 'Reminder to leave',
      description: 'When it’s time to start walking to your pickup stop',
    },
    note: 'We always e-mail your confirmations and receipts.',
    deniedTitle: 'Notifications are blocked',
    deniedMessage: 'Allow them for Ortolo in your phone’s settings.',
    openSettings: 'Open settings',
    undeterminedMessage: 'Ortolo needs your permission to notify you.',
    allow: 'Allow notifications',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    note: '“System” follows your phone’s light or dark mode.',
  },
  help: {
    title: 'Help and legal',
    contact: 'Contact',
    sendEmail: 'E-mail support',
    legal: 'Legal',
    version: 'Version {{version}}',
  },
  legal: {
    terms: 'Terms of use',
    privacy: 'Privacy notice',
    imprint: 'Imprint',
    credits: 'Map credits',
    operator: 'Operator',
    areaData: 'Map, addresses and walking routes',
    onlineMap: 'Online map',
    onlineMapCredit: '© Mapbox (mapbox.com/about/maps) © OpenStreetMap',
    licence: 'OpenStreetMap licence',
    licenceText:
      'OpenStreetMap data is available under the Open Database License: openstreetmap.org/copyright',
  },
  account: {
    title: 'Your data and account',
    crashReports: 'Send crash reports',
    crashReportsDescription:
      'Helps us fix errors. Reports never contain addresses, locations or card data.',
    export: 'Export your data',
    exportDescription:
      'The export is one file with your profile, places, rides and receipts.',
    exporting: 'Preparing your file…',
    delete: 'Delete account',
    deleteDescription: 'Erases your personal data for good.',
    deleteTitle: 'Delete your account?',
    deleteMessage:
      'We erase your profile, saved places, cards and the addresses of your rides. Receipts are kept without your name, as the law requires. This can’t be undone.',
    deleteConfirm: 'Delete my account',
    deleteCancel: 'Keep my account',
    blockedTitle: 'You have a ride in progress',
    blockedMessage:
      'You can delete your account once the ride has ended or is cancelled.',
    showRide: 'Show my ride',
    deleted: 'Your account has been deleted',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    activeRide:
      'Your ride stays booked, but you won’t see your shuttle or get updates until you sign in again.',
    queuedRating:
      'Your rating hasn’t been sent yet. It will be lost if you sign out now.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
};
