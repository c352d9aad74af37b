import { DAY, type Day, HOUR, MINUTE, utcMidnight } from '../../contract/time';

/** Dates, numbers and ordering, the way one locale writes them. */
export interface Formats {
  /** 12 March 2027 */
  fullDay(day: Day): string;
  /** Friday 12 March */
  dayWithWeekday(day: Day): string;
  /** Fri 12 */
  shortDay(day: Day): string;
  /** 0 is Sunday. */
  weekday(weekday: number): string;
  /** A reading on some clock, which no time zone may shift. */
  clockTime(hour: number, minute?: number): string;
  /** An instant on the device's clock. */
  localTime(instant: number): string;
  whole(value: number): string;
  oneDecimal(value: number): string;
  percent(value: number): string;
  compareTitles(a: string, b: string): number;
}

const A_SUNDAY = utcMidnight('2023-01-01');

/** Intl objects are slow to build on a phone, so each is built once, here. */
export function createFormats(locale: string, timeZone: string): Formats {
  const inUtc = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const time = { hour: 'numeric', minute: '2-digit' } as const;

  const fullDay = inUtc({ day: 'numeric', month: 'long', year: 'numeric' });
  const withWeekday = inUtc({ weekday: 'long', day: 'numeric', month: 'long' });
  const shortDay = inUtc({ weekday: 'short', day: 'numeric' });
  const weekday = inUtc({ weekday: 'long' });
  const clockTime = inUtc(time);
  const localTime = new Intl.DateTimeFormat(locale, { ...time, timeZone });
  const whole = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const percent = new Intl.NumberFormat(locale, { style: 'percent' });
  const oneDecimal = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const collator = new Intl.Collator(locale, { numeric: true });

  return {
    fullDay: day => fullDay.format(utcMidnight(day)),
    dayWithWeekday: day => withWeekday.format(utcMidnight(day)),
    shortDay: day => shortDay.format(utcMidnight(day)),
    weekday: index => weekday.format(A_SUNDAY + index * DAY),
    clockTime: (hour, minute = 0) =>
      clockTime.format(hour * HOUR + minute * MINUTE),
    localTime: instant => localTime.format(instant),
    whole: value => whole.format(value),
    oneDecimal: value => oneDecimal.format(value),
    percent: value => percent.format(value / 100),
    compareTitles: (a, b) => collator.compare(a, b),
  };
}
