import { MemoryNotifier } from '../../dev/services/memoryNotifier';
import { createPushService } from '../../src/runtime/reminders/pushService';
import type { PushService } from '../../src/services/push';

/** The real scheduling over a pretend system. It records calls and fires on demand. */
export function createFakePush(
  services: Parameters<typeof createPushService>[1],
) {
  const system = new MemoryNotifier();
  const real = createPushService(system, services);
  const calls: (keyof PushService)[] = [];

  function recorded<Name extends keyof PushService>(name: Name) {
    return ((...args: unknown[]) => {
      calls.push(name);
      return Reflect.apply(real[name], real, args);
    }) as PushService[Name];
  }

  return {
    ...real,
    requestPermission: recorded('requestPermission'),
    registerToken: recorded('registerToken'),
    scheduleWeekly: recorded('scheduleWeekly'),
    cancel: recorded('cancel'),
    calls,
    system,
    /** Shows the next notification, as the system would when its time came. */
    fireNext() {
      const next = system.waiting()[0]!;
      system.unschedule(next.id);
      return next;
    },
  };
}
