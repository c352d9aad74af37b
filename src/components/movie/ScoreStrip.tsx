import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import {
  type Score,
  SCORE_SOURCES,
  type Scores,
  type ScoreSource,
} from '../../../contract/movie';
import { useFormats } from '../../hooks/settings/useLocale';
import { scoreText } from '../../modules/movie/scoreText';
import {
  type Colors,
  radius,
  spacing,
  useColors,
  useStyles,
} from '../../theme';
import { Grid } from '../ui/layout/Grid';
import { Caption } from '../ui/primitives/Caption';

interface ScoreChipProps {
  source: ScoreSource;
  score: Score | null;
}

function ScoreChip({ source, score }: ScoreChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  const colors = useColors();
  const formats = useFormats();
  const name = t(`movie.sources.${source}`);
  const { value, scale } = scoreText(source, score, formats);
  const votes = score?.votes ? formats.whole(score.votes) : null;
  const spoken = [
    `${name}: ${score ? value + scale : t('movie.noScore')}`,
    votes && t('movie.votes', { votes }),
  ];

  return (
    <View
      accessible
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.chip}
    >
      <Caption variant="labelMedium" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Caption>
      <Text
        variant="titleLarge"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
        <Caption variant="bodySmall">{scale}</Caption>
      </Text>
      <View style={styles.foot}>
        {votes && (
          <Icon source="account" size={12} color={colors.onSurfaceVariant} />
        )}
        <Caption numberOfLines={1} adjustsFontSizeToFit style={styles.footText}>
          {votes ?? PUBLISHERS[source]}
        </Caption>
      </View>
    </View>
  );
}

/** These come without a vote count, so their last line names the publisher. */
const PUBLISHERS: Partial<Record<ScoreSource, string>> = {
  criticsAgg: 'Rotten Tomatoes',
  audienceAgg: 'Rotten Tomatoes',
  metascore: 'Metacritic',
};

export function ScoreStrip({ scores }: { scores: Scores }): ReactElement {
  return (
    <Grid columns={3}>
      {SCORE_SOURCES.map(source => (
        <ScoreChip key={source} source={source} score={scores[source]} />
      ))}
    </Grid>
  );
}

/** Holds the strip's place, so the buttons below do not jump when it loads. */
export function ScoreStripPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  return (
    <View accessible aria-label={t('common.loading')}>
      <Grid columns={3}>
        {SCORE_SOURCES.map(source => (
          <View key={source} style={styles.chip} />
        ))}
      </Grid>
    </View>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    chip: {
      flexGrow: 1,
      alignItems: 'center',
      minHeight: 76,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.md,
      backgroundColor: colors.elevation.level2,
    },
    value: { fontWeight: '700' },
    foot: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    footText: { flexShrink: 1, fontSize: 11, lineHeight: 16 },
  });
