// German texts of sign-in and the first profile.

import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    title: 'Durch die Stadt, wann Sie wollen',
    message:
      'Buchen Sie Ihr Shuttle in {{area}} und steigen Sie gleich um die Ecke ein.',
    checkFare: 'Erst den Fahrpreis ansehen',
    expiredTitle: 'Ihre Sitzung ist abgelaufen',
    expiredMessage: 'Melden Sie sich erneut an, um Fahrten zu buchen.',
  },
  signIn: {
    title: 'Anmelden oder registrieren',
    message:
      'Wir senden Ihnen einen sechsstelligen Code. Ein Passwort brauchen Sie nicht.',
  },
  email: {
    label: 'E-Mail-Adresse',
    required: 'Bitte geben Sie Ihre E-Mail-Adresse ein.',
    invalid: 'Bitte geben Sie eine Adresse wie name@example.org ein.',
    submit: 'Code senden',
    tooManyCodes:
      'An diese Adresse haben wir heute zu viele Codes gesendet. Bitte versuchen Sie es morgen erneut.',
  },
  code: {
    title: 'Sie haben Post',
    message: 'Wir haben einen Code gesendet an',
    label: 'Sechsstelliger Code',
    hint: 'Der Code gilt 10 Minuten. Nichts erhalten? Sehen Sie im Spam-Ordner nach.',
    checking: 'Code wird geprüft …',
    invalid:
      'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    tooManyAttempts:
      'Zu viele Versuche. Bitte fordern Sie einen neuen Code an.',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{countdown}}',
    resent: 'Wir haben Ihnen einen neuen Code gesendet.',
  },
  firstProfile: {
    title: 'Schön, dass Sie da sind',
    message: 'Mit Name und Nummer finden wir Sie am Haltepunkt.',
    submit: 'Weiter',
  },
  terms: {
    label:
      'Ich akzeptiere die Nutzungs\u00adbedingungen und habe die Datenschutz\u00adhinweise gelesen.',
    required: 'Bitte stimmen Sie zu, um fortzufahren.',
    changedTitle: 'Wir haben neue Bedingungen',
    changedMessage:
      'Bitte lesen Sie die neue Fassung und stimmen Sie zu, um weiter Fahrten zu buchen.',
    outdated:
      'Unsere Bedingungen haben sich soeben geändert. Bitte stimmen Sie erneut zu.',
  },
  legalLinks: { terms: 'AGB', privacy: 'Datenschutz', imprint: 'Impressum' },
};
