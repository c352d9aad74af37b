import { z } from 'zod';
import { addDays, DAY, daySchema, instantSchema } from '../../../contract/time';
import { dayIn, instantIn, weekdayOf } from '../../utils/zonedTime';

const WEEKS_AHEAD = 12;

const slotSchema = z.object({ day: daySchema, at: instantSchema });
export type Slot = z.infer<typeof slotSchema>;

export const weeklyPlanSchema = z.object({
  weekday: z.number(),
  hour: z.number(),
  slots: z.array(slotSchema),
});
export type WeeklyPlan = z.infer<typeof weeklyPlanSchema>;

export interface Timing {
  weekday: number;
  hour: number;
  timeZone: string;
  now: number;
}

/** The next twelve times at which the local clock shows that weekday and hour. */
export function upcomingSlots({
  weekday,
  hour,
  timeZone,
  now,
}: Timing): Slot[] {
  const today = dayIn(timeZone, now);
  const daysToFirst = (weekday - weekdayOf(today) + 7) % 7;
  return Array.from({ length: WEEKS_AHEAD + 1 }, (_, week) => {
    const day = addDays(today, daysToFirst + 7 * week);
    return { day, at: instantIn(timeZone, day, hour) };
  })
    .filter(slot => slot.at > now)
    .slice(0, WEEKS_AHEAD);
}

/**
 * The slots of an earlier plan that a rebuild must neither cancel nor repeat:
 * those whose time has just come, in the zone they were planned in or in this
 * one. Android may be yet to show such a notification, or has shown it already.
 */
export function slotsUnderWay(
  earlier: WeeklyPlan | null,
  timing: Timing,
): Slot[] {
  const { weekday, hour, timeZone, now } = timing;
  if (earlier?.weekday !== weekday || earlier.hour !== hour) {
    return [];
  }
  return earlier.slots.filter(
    ({ day, at }) =>
      Math.abs(at - now) < DAY &&
      (at <= now || instantIn(timeZone, day, hour) <= now),
  );
}
