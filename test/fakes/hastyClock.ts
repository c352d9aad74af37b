import { type Clock, systemClock } from '../../src/services/clock';

const HASTE = 20;

/** Tells the real time unless it is set, and cuts waits short so that backoff is quick. */
export class HastyClock implements Clock {
  offsetMs = 0;
  /** Every wait that was asked for, at its full length. */
  waits: number[] = [];

  now = () => Date.now() + this.offsetMs;

  after = (delayMs: number, callback: () => void) => {
    this.waits.push(delayMs);
    return systemClock.after(delayMs / HASTE, callback);
  };

  setTo(isoTime: string) {
    this.offsetMs = Date.parse(isoTime) - Date.now();
  }
}
