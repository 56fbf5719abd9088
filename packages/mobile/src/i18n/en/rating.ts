// English texts of rating a ride.

export const rating = {
  title: 'Rate ride',
  question: 'How was your ride?',
  trip: '{{time}} · to {{destination}}',
  starsLabel: 'Rating',
  stars_zero: 'No stars',
  stars_one: '1 star',
  stars_other: '{{count}} stars',
  starsRequired: 'Choose 1 to 5 stars.',
  tagsTitle: 'What was good?',
  tags: {
    punctual: 'Punctual',
    clean: 'Clean',
    driver: 'Driver',
    route: 'Route',
  },
  comment: 'Comment (optional)',
  commentLength: '{{length}} of {{maxLength}} characters',
  commentTooLong: 'Please shorten your comment to {{maxLength}} characters.',
  submit: 'Send rating',
  yours: 'Your rating',
  yourStars: 'Your rating: {{stars}} of 5 stars',
  sent: {
    title: 'Thank you for your rating',
    message: 'It helps us make every ride better.',
  },
  queued: {
    title: 'Rating saved',
    message: 'Will be sent when you’re back online',
  },
  closed: {
    title: 'This ride can’t be rated',
    message: 'You can rate a completed ride for 7 days.',
  },
  refused: {
    title: 'Your rating couldn’t be saved',
    alreadyRated: 'You have already rated this ride.',
  },
};
