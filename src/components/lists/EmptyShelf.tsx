import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '../ui/primitives/Message';
import { type BuiltInShelf, SHELF_ICONS } from './shelfIcons';

export function EmptyShelf({
  shelf,
}: {
  shelf: BuiltInShelf | 'custom';
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Message
      icon={shelf === 'custom' ? 'playlist-plus' : SHELF_ICONS[shelf].off}
      title={t('lists.empty')}
      text={t(`lists.emptyHints.${shelf}`)}
      action={{
        label: t('lists.findMovies'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
      }}
    />
  );
}
