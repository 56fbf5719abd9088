// German texts of rating a ride.

import type { rating as english } from '../en/rating';

export const rating: typeof english = {
  title: 'Fahrt bewerten',
  question: 'Wie war Ihre Fahrt?',
  trip: '{{time}} · Ziel: {{destination}}',
  starsLabel: 'Bewertung',
  stars_zero: 'Keine Sterne',
  stars_one: '1 Stern',
  stars_other: '{{count}} Sterne',
  starsRequired: 'Bitte wählen Sie 1 bis 5 Sterne.',
  tagsTitle: 'Was war gut?',
  tags: {
    punctual: 'Pünktlich',
    clean: 'Sauber',
    driver: 'Personal',
    route: 'Route',
  },
  comment: 'Kommentar (optional)',
  commentLength: '{{length}} von {{maxLength}} Zeichen',
  commentTooLong: 'Bitte kürzen Sie Ihren Kommentar auf {{maxLength}} Zeichen.',
  submit: 'Bewertung senden',
  yours: 'Ihre Bewertung',
  yourStars: 'Ihre Bewertung: {{stars}} von 5 Sternen',
  sent: {
    title: 'Danke für Ihre Bewertung',
    message: 'Sie hilft uns, jede Fahrt besser zu machen.',
  },
  queued: {
    title: 'Bewertung gespeichert',
    message: 'Wird gesendet, sobald Sie wieder online sind',
  },
  closed: {
    title: 'Keine Bewertung möglich',
    message: 'Abgeschlossene Fahrten können Sie 7 Tage lang bewerten.',
  },
  refused: {
    title: 'Bewertung nicht gespeichert',
    alreadyRated: 'Sie haben diese Fahrt bereits bewertet.',
  },
};
