import type { Coordinates } from '../../../contract/showtimes';

/** To about a kilometre: enough to find cinemas, too little to find a home. */
export function coarsen({ latitude, longitude }: Coordinates): Coordinates {
  return {
    latitude: Math.round(latitude * 100) / 100,
    longitude: Math.round(longitude * 100) / 100,
  };
}
