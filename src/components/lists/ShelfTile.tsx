import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useShelfCount } from '../../hooks/library/useShelf';
import {
  type Colors,
  radius,
  spacing,
  useColors,
  useStyles,
} from '../../theme';
import { Caption } from '../ui/primitives/Caption';
import { type BuiltInShelf, SHELF_ICONS } from './shelfIcons';

export function ShelfTile({ shelf }: { shelf: BuiltInShelf }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  const colors = useColors();
  const count = useShelfCount(shelf);

  function open(): void {
    if (shelf === 'ratings') {
      navigation.navigate('Ratings');
    } else {
      navigation.navigate('List', { listId: shelf });
    }
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={open}
      style={styles.tile}
    >
      <>
        <Icon source={SHELF_ICONS[shelf].on} size={28} color={colors.primary} />
        <Text variant="titleMedium" style={styles.name}>
          {t(`shelves.${shelf}`)}
        </Text>
        <Caption>{t('lists.items', { count })}</Caption>
      </>
    </TouchableRipple>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      padding: spacing.lg,
      borderRadius: radius.lg,
      backgroundColor: colors.elevation.level2,
    },
    name: { marginTop: spacing.md },
  });
