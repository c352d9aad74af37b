export interface Coordinates {
  lat: number;
  lon: number;
}

const KM_PER_DEGREE = 111.2;

/** Treats the ground as flat, which is close enough across a city. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const north = to.lat - from.lat;
  const east = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(north, east) * KM_PER_DEGREE;
}
