import { setTimeout as sleep } from 'node:timers/promises';

export interface Clock {
  now(): number;
  waitUntil(instant: number): Promise<void>;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  waitUntil: instant => sleep(Math.max(0, instant - Date.now())),
};
