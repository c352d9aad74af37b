import { type Day, utcDay } from '../../../contract/time';

export function currentDay(): Day {
  return utcDay(Date.now());
}
