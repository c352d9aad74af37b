import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomList } from '../../../contract/library';
import type { MovieSummary } from '../../../contract/movie';
import { useEntry } from '../../hooks/library/useShelf';
import { useCustomLists } from '../../hooks/lists/useCustomLists';
import { useRuntime } from '../../hooks/useRuntime';
import { MovieLabel } from '../ui/domain/MovieLabel';
import { Row } from '../ui/primitives/Row';
import { SheetRows } from '../ui/primitives/SheetRows';
import { ToggleRow } from '../ui/primitives/ToggleRow';

function Membership({
  list,
  movie,
}: {
  list: CustomList;
  movie: MovieSummary;
}): ReactElement {
  const { library } = useRuntime();
  const item = useEntry(list.id, movie.id);
  return (
    <ToggleRow
      role="checkbox"
      icon="format-list-bulleted"
      title={list.name}
      isOn={item !== undefined}
      onChange={() =>
        item ? library.remove(item.entry) : library.addTo(list.id, movie)
      }
    />
  );
}

interface ListPickerProps {
  movie: MovieSummary;
  onLeave: () => void;
}

/** Puts a movie on the user's visible lists, or takes it off them. */
export function ListPicker({ movie, onLeave }: ListPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visible } = useCustomLists();

  function startNewList(): void {
    onLeave();
    navigation.navigate('ListForm', { firstMovie: movie });
  }

  return (
    <>
      <MovieLabel movie={movie} />
      <SheetRows>
        <Row icon="plus" title={t('lists.new')} onPress={startNewList} />
        {visible.map(({ entry }) => (
          <Membership key={entry.id} list={entry} movie={movie} />
        ))}
      </SheetRows>
    </>
  );
}
