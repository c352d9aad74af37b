import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import { BRAND_AMBER } from '../../theme/colors';
import type { Notifier } from '../push';

const CHANNEL_ID = 'weekly-watchlist';

function isAllowed({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android reads a notification as HTML, in which a film's title must stay text. */
function asHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}

export const notifier: Notifier = {
  hasPermission: async () =>
    isAllowed(await notifee.getNotificationSettings()) &&
    !(await notifee.isChannelBlocked(CHANNEL_ID)),

  async requestPermission() {
    await notifee.requestPermission();
    return notifier.hasPermission();
  },

  async schedule({ id, at, title, body }) {
    // Creating it again renames it, so its name follows the app's language.
    const channelId = await notifee.createChannel({
      id: CHANNEL_ID,
      name: title,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body: Platform.OS === 'android' ? asHtml(body) : body,
        ios: { sound: 'default' },
        android: {
          channelId,
          smallIcon: 'ic_stat_reeltally',
          color: BRAND_AMBER,
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        // Needs no exact-alarm permission, at the price of being minutes late.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  waitingIds: () => notifee.getTriggerNotificationIds(),

  unschedule: id => notifee.cancelTriggerNotification(id),

  onOpen(listener) {
    async function onEvent({ type }: Event): Promise<void> {
      if (type === EventType.PRESS) {
        listener();
      }
    }
    notifee.getInitialNotification().then(tapped => tapped && listener());
    notifee.onBackgroundEvent(onEvent);
    return notifee.onForegroundEvent(onEvent);
  },
};
