// German texts of sign-in and the first profile.

import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    title: 'Durch die Stadt,\nwann Sie wollen',
    message: 'Ihr Shuttle in {{area}} holt Sie gleich um die Ecke ab.',
    checkFare: 'Erst den Fahrpreis ansehen',
    expiredTitle: 'Ihre Sitzung ist abgelaufen',
    expiredMessage: 'Bitte melden Sie sich erneut an.',
  },
  signIn: {
    title: 'Anmelden oder registrieren',
    message: 'Sie erhalten einen Code per E-Mail und brauchen kein Passwort.',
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
    title: 'Code eingeben',
    message: 'Wir haben einen Code gesendet an',
    label: 'Sechsstelliger Code',
    hint: 'Der Code gilt 10 Minuten. Nichts erhalten? Sehen Sie im Spam-Ordner nach.',
    checking: 'Code wird geprüft …',
    invalid:
      'Der Code ist falsch oder abgelaufen. Bitte versuchen Sie es erneut.',
    tooManyAttempts:
      'Zu viele Versuche. Bitte fordern Sie einen neuen Code an.',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code möglich in {{countdown}}',
    resent: 'Wir haben Ihnen einen neuen Code gesendet.',
  },
  firstProfile: {
    title: 'Willkommen!',
    message: 'Mit Ihrem Namen und Ihrer Nummer finden wir Sie am Haltepunkt.',
    submit: 'Weiter',
  },
  terms: {
    label:
      'Ich akzeptiere die Nutzungs\u00adbedingungen und habe die Datenschutz\u00adhinweise gelesen.',
    required: 'Bitte stimmen Sie zu, um fortzufahren.',
    changedTitle: 'Neue Bedingungen',
    changedMessage:
      'Bitte stimmen Sie der neuen Fassung zu, um weiter Fahrten zu buchen.',
    outdated:
      'Unsere Bedingungen haben sich soeben geändert. Bitte stimmen Sie erneut zu.',
  },
  legalLinks: {
    terms: 'Bedingungen',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
  },
};
