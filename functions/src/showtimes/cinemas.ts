import { groupBy, uniqueBy } from '../../../contract/collections';
import type { Cinema, Coordinates } from '../../../contract/showtimes';
import type { Programme } from '../sources/internationalShowtimes';

const KM_PER_DEGREE = 111.2;

/** Treats the ground as flat, which is off by metres across one city. */
function distanceKm(from: Coordinates, to: Coordinates): number {
  const north = to.latitude - from.latitude;
  const east =
    (to.longitude - from.longitude) * Math.cos((from.latitude * Math.PI) / 180);
  return Math.hypot(north, east) * KM_PER_DEGREE;
}

function distanceOrFar(cinema: Cinema): number {
  return cinema.distanceKm ?? Number.MAX_SAFE_INTEGER;
}

/** The cinemas that have a session, nearest first. */
export function toCinemas(programme: Programme, near: Coordinates): Cinema[] {
  const sessionsAt = groupBy(programme.sessions, session => session.cinemaId);
  return uniqueBy(programme.venues, venue => venue.id)
    .map(({ id, name, location }) => ({
      id,
      name,
      distanceKm: location && distanceKm(near, location),
      sessions: uniqueBy(
        sessionsAt.get(id) ?? [],
        ({ time, formats }) => `${time} ${formats}`,
      )
        .map(({ time, formats }) => ({ time, formats }))
        .sort((a, b) => a.time.localeCompare(b.time)),
    }))
    .filter(cinema => cinema.sessions.length > 0)
    .sort((a, b) => distanceOrFar(a) - distanceOrFar(b));
}
