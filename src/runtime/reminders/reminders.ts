import debounce from 'lodash.debounce';
import type { MovieSummary } from '../../../contract/movie';
import type { Api } from '../../api/api';
import { overlayShelf } from '../../modules/library/overlay';
import { reminderText } from '../../modules/reminders/reminderText';
import { outlookFor } from '../../modules/reminders/upcoming';
import { upcomingSlots } from '../../modules/reminders/weeklyPlan';
import type { Stop } from '../../services/clock';
import type { Services } from '../../services/services';
import type { Stores } from '../../store/stores';
import { stopAll, watch } from '../../store/watch';
import { createTurns } from '../../utils/inTurn';
import type { Localisation } from '../settings/localisation';
import { updateReleaseDates } from './releaseDates';

/** A run of watchlist changes is over after this much quiet. */
const QUIET_MS = 750;

export interface Reminders {
  /** From now on, the schedule follows the watchlist and the settings. */
  start(): Stop;
  /** Checks the permission, fetches due dates and reschedules. Never rejects. */
  refresh(): Promise<void>;
  askPermission(): Promise<void>;
}

interface Parts extends Pick<Services, 'push' | 'clock' | 'device'> {
  stores: Stores;
  api: Pick<Api, 'call'>;
  localisation: Localisation;
}

export function areRemindersOn({
  session,
  preferences,
  notifications,
}: Stores): boolean {
  return (
    session.getState().account !== null &&
    preferences.getState().settings.notifyEnabled &&
    notifications.getState().isPermitted
  );
}

function watchlistIn({ library, queue }: Stores): MovieSummary[] {
  return overlayShelf(
    library.getState().shelves.get('watchlist'),
    queue.getState().shelves.get('watchlist'),
  ).flatMap(({ entry }) => (entry.kind === 'item' ? entry.movie : []));
}

export function createReminders(parts: Parts): Reminders {
  const { stores, api, localisation, push, clock, device } = parts;
  const inTurn = createTurns();
  /** The last schedule as text, to skip a rebuild that would change nothing. */
  let scheduled: string | undefined;

  async function reschedule(): Promise<void> {
    const { notifyWeekday: weekday, notifyHour: hour } =
      stores.preferences.getState().settings;
    const { locale, formats } = localisation.store.getState();
    const dates = stores.releaseDates.getState();
    const outlook = outlookFor(watchlistIn(stores), dates, locale.country);
    const body = reminderText(outlook, localisation.i18n.t, formats);
    const timing = {
      weekday,
      hour,
      timeZone: locale.timeZone,
      now: clock.now(),
    };
    const isOn = areRemindersOn(stores);

    const wanted = JSON.stringify(
      isOn && upcomingSlots(timing).map(slot => [slot, body(slot.day, false)]),
    );
    if (wanted === scheduled) {
      return;
    }
    scheduled = wanted;
    try {
      await (isOn ? push.scheduleWeekly(weekday, hour, body) : push.cancel());
    } catch {
      // So that the next refresh tries again.
      scheduled = undefined;
    }
  }

  async function fetchDates(): Promise<void> {
    const need = {
      tmdbIds: watchlistIn(stores).flatMap(movie => movie.tmdbId ?? []),
      country: localisation.store.getState().locale.country,
      isCoveredByJob: areRemindersOn(stores),
      now: clock.now(),
    };
    try {
      await updateReleaseDates(stores.releaseDates, api.call, need, reschedule);
    } catch {
      // The saved dates serve until the next refresh.
    }
  }

  async function update(): Promise<void> {
    await inTurn(fetchDates);
    await reschedule();
  }

  return {
    start() {
      const updateSoon = debounce(update, QUIET_MS);
      const { library, queue, session, preferences, notifications } = stores;
      return stopAll(
        watch(library, state => state.shelves.get('watchlist'), updateSoon),
        watch(queue, state => state.shelves.get('watchlist'), updateSoon),
        localisation.store.subscribe(updateSoon),
        watch(session, state => state.account, reschedule),
        watch(preferences, state => state.settings.notifyEnabled, reschedule),
        watch(preferences, state => state.settings.notifyWeekday, reschedule),
        watch(preferences, state => state.settings.notifyHour, reschedule),
        watch(notifications, state => state.isPermitted, reschedule),
        // Timers stop in the background, so what is known must be scheduled now.
        device.onBackground(() => {
          reschedule();
          updateSoon.flush();
        }),
        push.onOpen(() => stores.reminderTap.setState({ isWaiting: true })),
        updateSoon.cancel,
      );
    },
    async refresh() {
      stores.notifications.setState({
        isPermitted: await push.hasPermission(),
      });
      await update();
    },
    async askPermission() {
      const isPermitted = await push.requestPermission();
      stores.notifications.setState({ hasAsked: true, isPermitted });
    },
  };
}
