// English texts of paying for a ride and of adding a card.

export const payment = {
  title: 'Confirm and pay',
  ride: 'Your ride',
  method: 'Payment method',
  cardExpiry: 'Expires {{expiry}}',
  change: 'Change',
  changeCard: 'Change payment method',
  chooseCard: 'Choose a card',
  addCard: 'Add a card',
  noCardTitle: 'No card yet',
  noCard: 'Add one to book this ride.',
  cancellationTerms_one:
    'Cancel free within {{count}} minute, or any time before your shuttle is on its way. Later, the full fare applies.',
  cancellationTerms_other:
    'Cancel free within {{count}} minutes, or any time before your shuttle is on its way. Later, the full fare applies.',
  total: 'Total · {{passengers}}',
  totalDetail: 'Incl. {{percent}} VAT. Charged after the ride.',
  pay: 'Pay & book',
  /** `pay` with break points, for large text. */
  payHyphenated: 'Pay & book',
  paying: 'Booking your ride…',
  checking: {
    title: 'Checking your booking',
    message:
      'We’re finding out whether your booking went through. You won’t be charged twice, even if you close the app.',
    support: 'Taking too long? Call {{phone}}.',
  },
  declined: {
    title: 'Card declined',
    useAnotherCard: 'Use another card',
    insufficient_funds: 'There isn’t enough money available on this card.',
    card_expired: 'This card has expired.',
    card_declined: 'Your bank declined this card.',
    invalid_card: 'Your bank doesn’t recognise these card details.',
  },
  notBooked: 'Your ride wasn’t booked',
  notCharged: 'You haven’t been charged.',
  refused: 'This shuttle can no longer take you.',
  cardRemoved: 'This card is no longer available. Please choose another.',
  profileIncomplete: 'Please complete your profile first.',
  showNewOffers: 'Show new offers',
  rideActive: {
    title: 'You already have a ride',
    message: 'You can book the next one when it has ended.',
    show: 'Show my ride',
  },
  card: {
    number: 'Card number',
    expiry: 'Expiry date',
    expiryPlaceholder: 'MM/YY',
    cvc: 'Security code',
    cvcPlaceholder: 'CVC',
    holderName: 'Name on card',
    save: 'Save card',
    privacy:
      'Your card details go to our payment provider. We keep only the last four digits and the expiry date.',
    limitReached: 'You can’t save more cards. Please remove one first.',
    errors: {
      numberMissing: 'Enter the card number.',
      numberInvalid: 'This card number isn’t right. Please check it.',
      expiryInvalid: 'Enter month and year as MM/YY.',
      expired: 'This card has expired.',
      cvcInvalid: 'Enter the {{size}} digits on your card.',
      holderNameMissing: 'Enter the name on the card.',
    },
  },
};
