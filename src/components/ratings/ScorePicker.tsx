import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { MAX_SCORE, MIN_SCORE } from '../../../contract/library';
import { SCORES, type UserScore } from '../../modules/ratings/ratingStats';
import {
  type Colors,
  radius,
  TOUCH_TARGET,
  useColors,
  useStyles,
} from '../../theme';
import { Grid } from '../ui/layout/Grid';
import { SheetRows } from '../ui/primitives/SheetRows';
import { ScoreReadout } from './ScoreReadout';

interface ScorePickerProps {
  score: number | undefined;
  onChange: (score: number) => void;
}

/** Sets a score three ways: by the slider, by a number, or by a screen reader. */
export function ScorePicker({
  score,
  onChange,
}: ScorePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  const colors = useColors();
  const words = t('rating.words', { returnObjects: true });
  const word = score ? words[score as UserScore] : t('rating.choose');

  function adjust({ nativeEvent }: AccessibilityActionEvent): void {
    const next =
      (score ?? 0) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    onChange(Math.min(Math.max(next, MIN_SCORE), MAX_SCORE));
  }

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('rating.score')}
        aria-valuetext={score ? `${score}, ${word}` : word}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={adjust}
      >
        <ScoreReadout score={score} word={word} />
        <Slider
          importantForAccessibility="no-hide-descendants"
          minimumValue={MIN_SCORE}
          maximumValue={MAX_SCORE}
          step={1}
          tapToSeek
          value={score ?? MIN_SCORE}
          onValueChange={value => onChange(Math.round(value))}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
      <SheetRows>
        <Grid columns={5}>
          {SCORES.map(option => (
            <TouchableRipple
              key={option}
              borderless
              role="radio"
              aria-checked={option === score}
              aria-label={`${option}, ${words[option]}`}
              onPress={() => onChange(option)}
              style={[styles.number, option === score && styles.chosen]}
            >
              <Text
                variant="titleMedium"
                style={option === score && styles.chosenText}
              >
                {option}
              </Text>
            </TouchableRipple>
          ))}
        </Grid>
      </SheetRows>
    </View>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    slider: { height: TOUCH_TARGET },
    number: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: TOUCH_TARGET,
      borderRadius: radius.md,
      backgroundColor: colors.elevation.level4,
    },
    chosen: { borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.primary },
    chosenText: { color: colors.onPrimary, fontWeight: '700' },
  });
