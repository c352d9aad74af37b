import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MovieSummary } from '../../../contract/movie';
import { useEntry } from '../../hooks/library/useShelf';
import { spacing } from '../../theme';
import { SyncBadge } from '../sync/SyncBadge';
import { Button } from '../ui/primitives/Button';

interface RateButtonProps {
  movie: MovieSummary;
  onPress: () => void;
}

export function RateButton({ movie, onPress }: RateButtonProps): ReactElement {
  const { t } = useTranslation();
  const rating = useEntry('ratings', movie.id);
  return (
    <View style={styles.row}>
      <Button
        mode="contained"
        icon={rating ? 'star' : 'star-outline'}
        onPress={onPress}
        style={styles.button}
      >
        {rating
          ? t('rating.yours', { score: rating.entry.score })
          : t('rating.rate')}
      </Button>
      {rating && <SyncBadge shown={rating} hasLabel />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  button: { flexGrow: 1 },
});
