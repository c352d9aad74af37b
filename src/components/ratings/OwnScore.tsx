import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text } from 'react-native-paper';
import { useEntry } from '../../hooks/library/useShelf';
import { useColors } from '../../theme';

/** The user's score at the end of a row, if they have given one. */
export function OwnScore({
  movieId,
}: {
  movieId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const score = useEntry('ratings', movieId)?.entry.score;
  if (!score) {
    return null;
  }
  return (
    <>
      <Icon source="star" size={16} color={colors.primary} />
      <Text variant="titleMedium" aria-label={t('rating.yours', { score })}>
        {score}
      </Text>
    </>
  );
}
