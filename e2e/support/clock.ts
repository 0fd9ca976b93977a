import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

const TIME_ZONE = 'Europe/Berlin';

/** Returns the Berlin date `dayOffset` days from today, as YYYY-MM-DD. */
export function getBerlinDate(dayOffset = 0): string {
  const today = dayjs().tz(TIME_ZONE).format('YYYY-MM-DD');
  return dayjs.utc(today).add(dayOffset, 'day').format('YYYY-MM-DD');
}

/** Returns the instant of `time` (HH:mm) on `date` (YYYY-MM-DD) in Berlin. */
export function getBerlinInstant(date: string, time: string): Date {
  return dayjs.tz(`${date} ${time}`, TIME_ZONE).toDate();
}

/** Returns the next instant at which it is `time` (HH:mm) in Berlin. */
export function getNextBerlinTime(time: string): Date {
  const isStillToday = dayjs().tz(TIME_ZONE).format('HH:mm') < time;
  return getBerlinInstant(getBerlinDate(isStillToday ? 0 : 1), time);
}
