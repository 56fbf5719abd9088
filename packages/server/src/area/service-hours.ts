// Evaluates an area's weekly service hours at an instant.
import { DateTime, Interval } from 'luxon';
import type { AreaSettings, ServicePeriod } from './area-settings.js';

export interface ServiceStatus {
  isOpen: boolean;
  /** While open: the end of service, or null if service never ends. */
  closesAt: Date | null;
  /** While closed: the next start of service. */
  nextServiceAt: Date | null;
}

// A weekly schedule repeats within this many days after the current one.
const LOOKAHEAD_DAYS = 8;

function setLocalTime(day: DateTime, time: string): DateTime {
  const [hour, minute] = time.split(':').map(Number);
  return day.set({ hour, minute });
}

/** An `endTime` at or before `startTime` lies on the following day. */
function createInterval(day: DateTime, period: ServicePeriod): Interval {
  const endDay =
    period.endTime > period.startTime ? day : day.plus({ days: 1 });
  return Interval.fromDateTimes(
    setLocalTime(day, period.startTime),
    setLocalTime(endDay, period.endTime)
  );
}

/** Lists the service intervals from yesterday on, merged and in order. */
function listIntervals(periods: ServicePeriod[], today: DateTime): Interval[] {
  const intervals: Interval[] = [];
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAYS; dayOffset++) {
    const day = today.plus({ days: dayOffset });
    for (const period of periods) {
      if (period.weekdays.includes(day.weekday)) {
        intervals.push(createInterval(day, period));
      }
    }
  }
  // A period inside the hour that daylight saving time skips is invalid.
  return Interval.merge(intervals.filter(interval => interval.isValid));
}

/** A period includes its start and excludes its end. */
export function getServiceStatus(
  { serviceHours, timezone }: Pick<AreaSettings, 'serviceHours' | 'timezone'>,
  now: Date
): ServiceStatus {
  if (serviceHours === null) {
    return { isOpen: true, closesAt: null, nextServiceAt: null };
  }
  const localNow = DateTime.fromJSDate(now, { zone: timezone });
  const today = localNow.startOf('day');
  const interval = listIntervals(serviceHours, today).find(
    candidate => !candidate.isBefore(localNow)
  );
  if (!interval?.contains(localNow)) {
    const nextServiceAt = interval?.start?.toJSDate() ?? null;
    return { isOpen: false, closesAt: null, nextServiceAt };
  }
  const isEndless = interval.contains(today.plus({ days: LOOKAHEAD_DAYS }));
  const closesAt = isEndless ? null : (interval.end?.toJSDate() ?? null);
  return { isOpen: true, closesAt, nextServiceAt: null };
}
