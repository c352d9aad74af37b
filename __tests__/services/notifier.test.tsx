import notifee, { AlarmType } from 'react-native-notify-kit';
import { notifier } from '../../src/services/phone/notifier';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

async function handedToTheSystem(body) {
  await notifier.schedule({
    id: 'weekly-2027-03-12',
    at: 1804845600000,
    title: 'This week',
    body,
  });
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

test('a notification is set for its instant, with an alarm that needs no special permission', async () => {
  const { trigger } = await handedToTheSystem('Heat');

  expect(trigger).toMatchObject({
    timestamp: 1804845600000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a film’s title stays text in Android’s HTML', async () => {
  const { notification } = await handedToTheSystem(
    '<b>Fast & Loose\nand 2 more',
  );

  expect(notification.android.style.text).toBe(
    '&lt;b>Fast &amp; Loose<br>and 2 more',
  );
});

test('a tap that launched the app is reported', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: {} });
  const listener = jest.fn();

  notifier.onOpen(listener);
  await Promise.resolve();

  expect(listener).toHaveBeenCalledTimes(1);
});
