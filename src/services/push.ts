import type { Day } from '../../contract/time';
import type { Stop } from './clock';

export interface NotificationText {
  title: string;
  body: string;
}

/** The text for one week's notification, or null to send none that week. */
export type WeeklyBody = (day: Day, isLast: boolean) => NotificationText | null;

export interface PushService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Names this installation, so the server can note that it wants reminders. */
  registerToken(): Promise<string>;
  /** Replaces the schedule. `weekday` 0 is Sunday; `hour` is local. */
  scheduleWeekly(
    weekday: number,
    hour: number,
    body: WeeklyBody,
  ): Promise<void>;
  cancel(): Promise<void>;
  /** Reports taps on a notification, including one that launched the app. */
  onOpen(listener: () => void): Stop;
}

export interface LocalNotification extends NotificationText {
  id: string;
  at: number;
}

/** The system's local notifications, on which `PushService` is built. */
export interface Notifier extends Pick<
  PushService,
  'hasPermission' | 'requestPermission' | 'onOpen'
> {
  /** Replaces any notification that is waiting under the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  waitingIds(): Promise<string[]>;
  unschedule(id: string): Promise<void>;
}
