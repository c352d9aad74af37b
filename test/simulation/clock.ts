/** Time moves, and timers fire, only when the simulation says so. */
export function createSimulatedClock() {
  let time = Date.UTC(2027, 0, 1);
  const timers = new Set<() => void>();

  return {
    now: () => time,
    advance(ms: number) {
      time += ms;
    },
    async waitUntil(instant: number) {
      time = Math.max(time, instant);
    },
    after(_delayMs: number, callback: () => void) {
      timers.add(callback);
      return () => timers.delete(callback);
    },
    hasTimers: () => timers.size > 0,
    fireTimers() {
      const due = [...timers];
      timers.clear();
      due.forEach(callback => callback());
    },
  };
}
