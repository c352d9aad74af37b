import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BuiltInList } from '../../../contract/library';
import type { MovieSummary } from '../../../contract/movie';
import type { AccountGate } from '../../hooks/account/useAccountGate';
import { useMarkWatched } from '../../hooks/library/useMarkWatched';
import { useRemoval } from '../../hooks/library/useRemoval';
import { useEntry } from '../../hooks/library/useShelf';
import { useReminderSwitch } from '../../hooks/reminders/useReminderSwitch';
import { useRuntime } from '../../hooks/useRuntime';
import { PlaysDialog } from '../lists/PlaysDialog';
import { SHELF_ICONS } from '../lists/shelfIcons';
import { ActionTile } from './ActionTile';

interface ListToggleProps extends Pick<AccountGate, 'withAccount'> {
  list: BuiltInList;
  movie: MovieSummary;
}

export function ListToggle({
  list,
  movie,
  withAccount,
}: ListToggleProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const item = useEntry(list, movie.id);
  const markWatched = useMarkWatched();
  const reminders = useReminderSwitch();
  const { remove, question } = useRemoval();

  function add(): void {
    if (list === 'watched') {
      markWatched(movie, 'now');
    } else {
      library.addTo(list, movie);
    }
    if (list === 'watchlist') {
      reminders.askOnce();
    }
  }

  return (
    <>
      <ActionTile
        icon={SHELF_ICONS[list][item ? 'on' : 'off']}
        label={t(`shelves.${list}`)}
        isOn={item !== undefined}
        syncState={item?.syncState}
        onPress={() => (item ? remove(item.entry) : withAccount(add))}
      />
      {question && <PlaysDialog {...question} />}
    </>
  );
}
