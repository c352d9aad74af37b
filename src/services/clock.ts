/** Ends a subscription or a timer. */
export type Stop = () => void;

export interface Clock {
  now(): number;
  after(delayMs: number, callback: () => void): Stop;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
