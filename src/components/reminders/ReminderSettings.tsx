import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderSwitch } from '../../hooks/reminders/useReminderSwitch';
import { useFormats } from '../../hooks/settings/useLocale';
import { useSetting } from '../../hooks/settings/useSetting';
import { ChoiceRow } from '../ui/primitives/ChoiceRow';
import { ToggleRow } from '../ui/primitives/ToggleRow';
import { NextReminder } from './NextReminder';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { isOn, isDenied, turn } = useReminderSwitch();
  const [weekday, setWeekday] = useSetting('notifyWeekday');
  const [hour, setHour] = useSetting('notifyHour');

  return (
    <>
      <ToggleRow
        role="switch"
        icon={isDenied ? 'bell-off-outline' : 'bell-outline'}
        title={t('reminder.toggle')}
        detail={t(isDenied ? 'reminder.denied' : 'reminder.toggleDetail')}
        isOn={isOn}
        onChange={turn}
      />
      <ChoiceRow
        icon="calendar-outline"
        title={t('reminder.weekday')}
        options={WEEKDAYS}
        value={weekday}
        labelOf={formats.weekday}
        onChange={setWeekday}
      />
      <ChoiceRow
        icon="clock-outline"
        title={t('reminder.hour')}
        options={HOURS}
        value={hour}
        labelOf={formats.clockTime}
        onChange={setHour}
      />
      {isOn && <NextReminder />}
    </>
  );
}
