import { useEffect, useReducer } from 'react';
import { MINUTE } from '../../contract/time';
import { stopAll } from '../store/watch';
import { useRuntime } from './useRuntime';

/** Whether an instant is still ahead. Renders again once it has passed. */
export function useIsBefore(instant: number): boolean {
  const { clock, device } = useRuntime().services;
  const [checks, checkAgain] = useReducer((count: number) => count + 1, 0);
  const isBefore = clock.now() < instant;

  useEffect(() => {
    if (isBefore) {
      // Timers stand still while a phone sleeps, so one long one would be late.
      const delayMs = Math.min(instant - clock.now(), MINUTE);
      return stopAll(
        clock.after(delayMs, checkAgain),
        device.onForeground(checkAgain),
      );
    }
  }, [clock, device, instant, isBefore, checks]);

  return isBefore;
}
