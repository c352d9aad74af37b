import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { addDays } from '../../../contract/time';
import { RELEASE_TYPE, type Film } from '../catalogue/film';
import type { Cinema } from './cinemas';

dayjs.extend(utc);
dayjs.extend(timezone);

/** One well-known film plays nowhere, so that the empty state can be seen. */
const UNSCREENED_TITLE = 'Casablanca';

const LONGEST_WINDOW_DAYS = 31;

export interface Showing {
  cinema: Cinema;
  /** ISO 8601 with the cinema's UTC offset. */
  startAt: string;
  formats: string[];
}

/** Both bounds are inclusive. */
export interface TimeWindow {
  from: Date;
  to: Date;
}

export function isScreened(film: Film): boolean {
  return film.released !== null && film.title !== UNSCREENED_TITLE;
}

export function showingsAt(
  cinema: Cinema,
  film: Film,
  window: TimeWindow,
): Showing[] {
  const opening = openingDay(film, cinema.city.country);
  return daysAround(window)
    .filter(day => opening !== null && day >= opening)
    .flatMap(day => showingsOn(day, cinema))
    .filter(({ startAt }) => {
      const start = new Date(startAt);
      return start >= window.from && start <= window.to;
    });
}

function openingDay(film: Film, country: string): string | null {
  const local = film.releases.find(
    release =>
      release.country === country && release.type === RELEASE_TYPE.theatrical,
  );
  return local?.date ?? film.released;
}

/** Every calendar day that the window touches in some time zone. */
function daysAround({ from, to }: TimeWindow): string[] {
  const dayBefore = addDays(from.toISOString().slice(0, 10), -1);
  const wholeDays = Math.min(dayjs(to).diff(from, 'day'), LONGEST_WINDOW_DAYS);
  return Array.from({ length: wholeDays + 4 }, (_, index) =>
    addDays(dayBefore, index),
  );
}

function showingsOn(day: string, cinema: Cinema): Showing[] {
  // Clocks change at night, so the offset at noon holds for every slot.
  const offset = dayjs.tz(`${day} 12:00`, cinema.city.timeZone).format('Z');
  return cinema.slots.map(({ time, formats = [] }) => ({
    cinema,
    startAt: `${day}T${time}:00${offset}`,
    formats,
  }));
}
