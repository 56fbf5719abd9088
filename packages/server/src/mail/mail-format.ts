// Formats times and amounts for e-mails, in the recipient's language.
import { DateTime } from 'luxon';
import type { Language } from '../common/language.js';

const LOCALES = { de: 'de-DE', en: 'en-GB' };

export class MailFormatter {
  private readonly locale: string;

  constructor(
    readonly language: Language,
    private readonly timezone: string
  ) {
    this.locale = LOCALES[language];
  }

  /** "2 July 2027" or "2. Juli 2027". */
  formatDate(date: Date): string {
    return this.toLocalTime(date).toLocaleString(DateTime.DATE_FULL);
  }

  /** "00:30". */
  formatTime(date: Date): string {
    return this.toLocalTime(date).toFormat('HH:mm');
  }

  formatDateTime(date: Date): string {
    return `${this.formatDate(date)}, ${this.formatTime(date)}`;
  }

  /** "€3.50" or "3,50 €". */
  formatMoney(cents: number, currency: string): string {
    return (cents / 100).toLocaleString(this.locale, {
      style: 'currency',
      currency,
    });
  }

  formatPercent(percent: number): string {
    return (percent / 100).toLocaleString(this.locale, {
      style: 'percent',
      maximumFractionDigits: 2,
    });
  }

  private toLocalTime(date: Date): DateTime {
    return DateTime.fromJSDate(date, { zone: this.timezone }).setLocale(
      this.locale
    );
  }
}
