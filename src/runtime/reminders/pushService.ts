import {
  type Slot,
  slotsUnderWay,
  upcomingSlots,
  weeklyPlanSchema,
} from '../../modules/reminders/weeklyPlan';
import type { Notifier, PushService, WeeklyBody } from '../../services/push';
import type { Services } from '../../services/services';
import { openFolder } from '../../store/folder';
import { installationId } from '../../store/installation';
import { createTurns } from '../../utils/inTurn';

/** One id a day means that scheduling a week again replaces it. */
function idOf({ day }: Slot): string {
  return `weekly-${day}`;
}

/** There is no push vendor: each week is a local notification with its own text. */
export function createPushService(
  notifier: Notifier,
  { storage, clock, device }: Pick<Services, 'storage' | 'clock' | 'device'>,
): PushService {
  const folder = openFolder(storage, 'state');
  const inTurn = createTurns();

  async function unscheduleAllBut(keptIds: string[]): Promise<void> {
    const waiting = await notifier.waitingIds();
    await Promise.all(
      waiting.filter(id => !keptIds.includes(id)).map(notifier.unschedule),
    );
  }

  async function rebuild(
    weekday: number,
    hour: number,
    body: WeeklyBody,
  ): Promise<void> {
    const { timeZone } = device.locale();
    const timing = { weekday, hour, timeZone, now: clock.now() };
    const earlier = folder.read('weeklyPlan', weeklyPlanSchema) ?? null;
    const underWay = slotsUnderWay(earlier, timing);
    const upcoming = upcomingSlots(timing).filter(
      slot => !underWay.some(({ day }) => day === slot.day),
    );

    const slots = [...underWay];
    for (const slot of upcoming) {
      const text = body(slot.day, slot === upcoming.at(-1));
      if (text) {
        await notifier.schedule({ ...text, id: idOf(slot), at: slot.at });
        slots.push(slot);
      }
    }
    folder.write('weeklyPlan', { weekday, hour, slots });
    await unscheduleAllBut(slots.map(idOf));
  }

  return {
    hasPermission: notifier.hasPermission,
    requestPermission: notifier.requestPermission,
    onOpen: notifier.onOpen,
    registerToken: async () => installationId(storage),
    scheduleWeekly: (weekday, hour, body) =>
      inTurn(() => rebuild(weekday, hour, body)),
    cancel: () =>
      inTurn(() => {
        folder.remove('weeklyPlan');
        return unscheduleAllBut([]);
      }),
  };
}
