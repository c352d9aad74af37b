import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useFormats } from '../../hooks/settings/useLocale';
import type { RatingStats } from '../../modules/ratings/ratingStats';
import { type Colors, radius, spacing, useStyles } from '../../theme';
import { Caption } from '../ui/primitives/Caption';
import { Panel } from '../ui/primitives/Panel';

const TALLEST_BAR = 64;

interface RatingsSummaryProps {
  stats: RatingStats;
  /** The score that the list is narrowed to. */
  filter: number | null;
  onFilter: (score: number | null) => void;
}

/** The count, the average, and a histogram whose bars filter the list. */
export function RatingsSummary({
  stats,
  filter,
  onFilter,
}: RatingsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  const formats = useFormats();
  const most = Math.max(1, ...stats.histogram.map(bar => bar.count));

  return (
    <Panel style={styles.panel}>
      <View style={styles.totals}>
        <Text variant="titleMedium">
          {t('ratings.count', { count: stats.count })}
        </Text>
        <Caption>
          {t('ratings.average', { average: formats.oneDecimal(stats.average) })}
        </Caption>
      </View>
      <View style={styles.bars}>
        {stats.histogram.map(({ score, count }) => (
          <TouchableRipple
            key={score}
            borderless
            role="checkbox"
            aria-checked={score === filter}
            aria-label={t('ratings.bar', { score, count })}
            onPress={() => onFilter(score === filter ? null : score)}
            style={[styles.column, score === filter && styles.chosen]}
          >
            <>
              <View
                style={[
                  styles.bar,
                  filter !== null && score !== filter && styles.dimmed,
                  { height: (count / most) * TALLEST_BAR },
                ]}
              />
              <Text variant="labelMedium" maxFontSizeMultiplier={1.5}>
                {score}
              </Text>
            </>
          </TouchableRipple>
        ))}
      </View>
    </Panel>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    panel: {
      marginBottom: spacing.md,
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.sm,
    },
    totals: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.sm,
    },
    bars: { flexDirection: 'row' },
    column: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.xs,
      padding: spacing.xs,
      borderRadius: radius.sm,
    },
    chosen: { backgroundColor: colors.primaryContainer },
    bar: {
      alignSelf: 'stretch',
      minHeight: 2,
      borderRadius: 4,
      backgroundColor: colors.primary,
    },
    dimmed: { backgroundColor: colors.outlineVariant },
  });
