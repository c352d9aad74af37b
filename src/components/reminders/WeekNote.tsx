import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outlook } from '../../modules/reminders/upcoming';
import { Message } from '../ui/primitives/Message';

interface WeekNoteProps {
  outlook: Outlook;
  isQuiet: boolean;
}

/** Says that the week is not fully known yet, or that nothing comes out in it. */
export function WeekNote({
  outlook,
  isQuiet,
}: WeekNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const { undatedCount, watchlistSize: count } = outlook;

  if (undatedCount > 0) {
    return (
      <Message
        icon="calendar-sync-outline"
        title={t('thisWeek.undated', { count: undatedCount })}
      />
    );
  }
  if (!isQuiet) {
    return null;
  }
  return (
    <Message
      icon="calendar-blank-outline"
      title={t('thisWeek.quiet')}
      text={
        count > 0
          ? t('reminder.waiting', { count })
          : t('lists.emptyHints.watchlist')
      }
    />
  );
}
