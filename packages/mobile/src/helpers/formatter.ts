// Turns times, amounts and distances into the text that riders read.

import type { TFunction } from 'i18next';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/de';

import type { Language } from '../services/types';

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

interface FormatterOptions {
  t: TFunction;
  language: Language;
  timezone: string;
  getServerTime: () => number;
}

export function createFormatter({
  t,
  language,
  timezone,
  getServerTime,
}: FormatterOptions) {
  const euroFormat = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: 'EUR',
  });
  const decimalFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 1,
  });

  function toAreaTime(instant: Instant) {
    return moment(instant).tz(timezone).locale(language);
  }

  function formatTime(instant: Instant): string {
    return toAreaTime(instant).format('HH:mm');
  }

  function isThisYear(instant: Instant): boolean {
    return toAreaTime(instant).isSame(toAreaTime(getServerTime()), 'year');
  }

  return {
    /** "09:46" */
    formatTime,

    /** "09:46–09:51" */
    formatTimeRange: (from: Instant, to: Instant) =>
      `${formatTime(from)}–${formatTime(to)}`,

    /** "Today, 09:46" or "Fri 8 Jan, 17:12" */
    formatDayAndTime(instant: Instant): string {
      const day = toAreaTime(instant).calendar(toAreaTime(getServerTime()), {
        lastDay: `[${t('format.yesterday')}]`,
        sameDay: `[${t('format.today')}]`,
        nextDay: `[${t('format.tomorrow')}]`,
        lastWeek: t('format.shortDate'),
        nextWeek: t('format.shortDate'),
        sameElse: t('format.shortDate'),
      });
      return `${day}, ${formatTime(instant)}`;
    },

    /** "Sunday, 10 January", with the year unless it is the current one */
    formatDay: (instant: Instant) =>
      toAreaTime(instant).format(
        isThisYear(instant) ? t('format.day') : t('format.fullDate')
      ),

    /** "10 January 2027" */
    formatDate: (instant: Instant) =>
      toAreaTime(instant).format(t('format.fullDate')),

    /** "January", with the year unless it is the current one */
    formatMonth: (instant: Instant) =>
      toAreaTime(instant).format(isThisYear(instant) ? 'MMMM' : 'MMMM YYYY'),

    /** "€3.50" or "3,50 €" */
    formatMoney: (cents: number) => euroFormat.format(cents / 100),

    /** "7%" or "7 %" */
    formatPercent: (percent: number) =>
      t('format.percent', { value: decimalFormat.format(percent) }),

    /** "170 m" or "1.2 km" */
    formatDistance(distanceM: number): string {
      const roundedM = Math.max(Math.round(distanceM / 10) * 10, 10);
      return roundedM < 1000
        ? `${roundedM}\u00a0m`
        : `${decimalFormat.format(roundedM / 1000)}\u00a0km`;
    },

    /** "3 min" */
    formatMinutes: (minutes: number) => t('format.minutes', { minutes }),

    /** "4:32"; never negative */
    formatCountdown(remainingMs: number): string {
      const seconds = Math.max(Math.ceil(remainingMs / 1000), 0);
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
