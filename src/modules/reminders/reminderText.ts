import type { TFunction } from 'i18next';
import { uniqueBy } from '../../../contract/collections';
import type { Formats } from '../../i18n/formats';
import type { WeeklyBody } from '../../services/push';
import { weekdayOf } from '../../utils/zonedTime';
import { type Outlook, releasesInWeek } from './upcoming';

const MAX_NAMED_FILMS = 3;

/** What the notification says on any given day. An empty watchlist says nothing. */
export function reminderText(
  outlook: Outlook,
  t: TFunction,
  formats: Formats,
): WeeklyBody {
  return (day, isLast) => {
    if (outlook.watchlistSize === 0) {
      return null;
    }
    const films = uniqueBy(
      releasesInWeek(outlook, day),
      ({ movie }) => movie.id,
    );
    const lines = films.slice(0, MAX_NAMED_FILMS).map(release => {
      const weekday = formats.weekday(weekdayOf(release.day));
      const news = t(`reminder.news.${release.kind}`, { weekday });
      return `${release.movie.title} – ${news}`;
    });

    if (films.length > MAX_NAMED_FILMS) {
      lines.push(
        t('reminder.andMore', { count: films.length - MAX_NAMED_FILMS }),
      );
    }
    if (films.length === 0) {
      lines.push(t('reminder.waiting', { count: outlook.watchlistSize }));
    }
    if (isLast) {
      lines.push(t('reminder.openToContinue'));
    }
    return { title: t('reminder.title'), body: lines.join('\n') };
  };
}
