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

export function utcDay(instant: number): Day {
  return new Date(instant).toISOString().slice(0, 10);
}

export function utcMidnight(day: Day): number {
  return Date.parse(`${day}T00:00:00Z`);
}

export function addDays(day: Day, count: number): Day {
  return utcDay(utcMidnight(day) + count * DAY);
}
