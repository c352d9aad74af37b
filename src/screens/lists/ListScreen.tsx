import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isBuiltInList } from '../../../contract/library';
import { EmptyShelf } from '../../components/lists/EmptyShelf';
import { EntryList } from '../../components/lists/EntryList';
import { ListMenu } from '../../components/lists/ListMenu';
import { SortChips } from '../../components/lists/SortChips';
import { Screen } from '../../components/ui/layout/Screen';
import { Button } from '../../components/ui/primitives/Button';
import { Caption } from '../../components/ui/primitives/Caption';
import { useEntry, useShelf } from '../../hooks/library/useShelf';
import { useSortedMovies } from '../../hooks/library/useSortedMovies';
import { useListName } from '../../hooks/lists/useListName';
import type { MovieSort } from '../../modules/library/arrange';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function ListScreen({
  route,
  navigation,
}: ScreenProps<'List'>): ReactElement {
  const { t } = useTranslation();
  const { listId } = route.params;
  const customList = useEntry('lists', listId)?.entry;
  const [sort, setSort] = useState<MovieSort>('date');
  const items = useSortedMovies(useShelf(listId), sort);

  const actions = (
    <View style={styles.actions}>
      {customList && <ListMenu list={customList} />}
      {listId === 'watchlist' && (
        <Button
          icon="calendar-star"
          onPress={() => navigation.navigate('ThisWeek')}
        >
          {t('thisWeek.title')}
        </Button>
      )}
    </View>
  );
  const header = (
    <>
      <View style={styles.about}>
        {customList?.description ? (
          <Text variant="bodyLarge">{customList.description}</Text>
        ) : null}
        {items.length > 0 && (
          <Caption>{t('lists.items', { count: items.length })}</Caption>
        )}
      </View>
      {items.length > 1 && <SortChips value={sort} onChange={setSort} />}
    </>
  );

  return (
    <Screen title={useListName(listId)} actions={actions}>
      <EntryList
        rows={items}
        header={header}
        whenEmpty={
          <EmptyShelf shelf={isBuiltInList(listId) ? listId : 'custom'} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  about: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
