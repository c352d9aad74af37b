import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import type { Rating } from '../../../contract/library';
import { type Colors, radius, TOUCH_TARGET, useStyles } from '../../theme';

interface ScoreButtonProps {
  rating: Rating;
  onPress: () => void;
}

/** The user's score in a row, which opens the rating sheet. */
export function ScoreButton({
  rating,
  onPress,
}: ScoreButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t('rating.change', {
        score: rating.score,
        title: rating.movie.title,
      })}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="titleLarge" style={styles.score}>
        {rating.score}
      </Text>
    </TouchableRipple>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: TOUCH_TARGET,
      minHeight: TOUCH_TARGET,
      borderRadius: radius.md,
      backgroundColor: colors.primaryContainer,
    },
    score: { color: colors.onPrimaryContainer, fontWeight: '700' },
  });
