import { type Day, HOUR, utcDay, utcMidnight } from '../../contract/time';

// Hermes keeps the time zone that it started in until the app restarts, so
// local time comes from Intl and a named zone, never from Date's local methods.

const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockIn(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClocks.get(timeZone) ??
    // Swedish writes dates as ISO does: 2027-03-12 22:05:00.
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  wallClocks.set(timeZone, format);
  return format;
}

/** What the zone's clocks read at an instant, as if that reading were UTC. */
function readWallClock(instant: number, timeZone: string): number {
  const [year = 0, month = 1, ...dayAndTime] = wallClockIn(timeZone)
    .format(instant)
    .split(/\D+/)
    .map(Number);
  return Date.UTC(year, month - 1, ...dayAndTime);
}

export function dayIn(timeZone: string, instant: number): Day {
  return utcDay(readWallClock(instant, timeZone));
}

/** The instant at which the zone's clocks strike `hour` on `day`. */
export function instantIn(timeZone: string, day: Day, hour: number): number {
  const wanted = utcMidnight(day) + hour * HOUR;
  const improve = (guess: number): number =>
    guess + wanted - readWallClock(guess, timeZone);
  // The second pass matters when a clock change lies between the two guesses.
  return improve(improve(wanted));
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(utcMidnight(day)).getUTCDay();
}
