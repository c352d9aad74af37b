import dayjs from 'dayjs';
import { z } from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** Milliseconds since 1970. */
export const instantSchema = z.number().int();

/** A calendar day, `YYYY-MM-DD`. It stays text so no time zone can move it. */
export const daySchema = z.iso.date();
export type Day = string;

export function localDay(moment: Date | number): Day {
  return dayjs(moment).format('YYYY-MM-DD');
}

export function addDays(day: Day, count: number): Day {
  return localDay(dayjs(day).add(count, 'day').toDate());
}
