import { useTranslation } from 'react-i18next';
import { reminderText } from '../../modules/reminders/reminderText';
import { upcomingSlots } from '../../modules/reminders/weeklyPlan';
import { useFormats, useLocale } from '../settings/useLocale';
import { useSetting } from '../settings/useSetting';
import { useRuntime } from '../useRuntime';
import { useOutlook } from './useOutlook';

/** When the next notification comes and what it says. Null if none will. */
export function useNextReminder(): { when: string; body: string } | null {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const { timeZone } = useLocale();
  const formats = useFormats();
  const outlook = useOutlook();
  const [weekday] = useSetting('notifyWeekday');
  const [hour] = useSetting('notifyHour');

  const [next] = upcomingSlots({ weekday, hour, timeZone, now: clock.now() });
  const text = next && reminderText(outlook, t, formats)(next.day, false);
  if (!text) {
    return null;
  }
  const day = formats.dayWithWeekday(next.day);
  return {
    when: t('reminder.next', { day, time: formats.clockTime(hour) }),
    body: text.body,
  };
}
