// The text of the e-mail that carries a sign-in code.
import type { Language } from '../common/language.js';
import type { MailContent } from '../mail/mail-layout.js';
import { CODE_LIFETIME_MINUTES } from './sign-in-code.js';

const TEXTS = {
  en: {
    subjectSuffix: 'is your Ortolo code',
    heading: 'Your sign-in code',
    introduction: 'Enter this code in the Ortolo app.',
    notes: [
      `It works once and is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for a code, you can ignore this e-mail.',
    ],
  },
  de: {
    subjectSuffix: 'ist Ihr Ortolo-Code',
    heading: 'Ihr Anmeldecode',
    introduction: 'Geben Sie diesen Code in der Ortolo-App ein.',
    notes: [
      `Er gilt einmalig für ${CODE_LIFETIME_MINUTES} Minuten. Bitte geben Sie ihn nicht weiter.`,
      'Sie haben keinen Code angefordert? Dann können Sie diese E-Mail ignorieren.',
    ],
  },
};

export function buildSignInMail(
  code: string,
  language: Language,
  footerLines: string[]
): MailContent {
  const { subjectSuffix, ...texts } = TEXTS[language];
  return {
    ...texts,
    language,
    subject: `${code} ${subjectSuffix}`,
    highlight: code,
    footerLines,
  };
}
