import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Cinema } from '../../../contract/showtimes';
import { useFormats } from '../../hooks/settings/useLocale';
import { type Colors, radius, spacing, useStyles } from '../../theme';
import { Caption } from '../ui/primitives/Caption';
import { Panel } from '../ui/primitives/Panel';

export function CinemaCard({ cinema }: { cinema: Cinema }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  const { clockTime, oneDecimal } = useFormats();

  return (
    <Panel style={styles.card}>
      <View style={styles.top}>
        <Text variant="titleMedium" role="heading" style={styles.name}>
          {cinema.name}
        </Text>
        {cinema.distanceKm !== null && (
          <Caption>
            {t('showtimes.distance', { km: oneDecimal(cinema.distanceKm) })}
          </Caption>
        )}
      </View>
      <View style={styles.sessions}>
        {cinema.sessions.map(({ time, formats }) => (
          <View accessible key={`${time} ${formats}`} style={styles.session}>
            <Text variant="labelLarge">
              {clockTime(Number(time.slice(0, 2)), Number(time.slice(3)))}
            </Text>
            {formats.length > 0 && (
              <Text variant="labelSmall" style={styles.format}>
                {formats.join(' ')}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Panel>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    card: { marginTop: spacing.sm },
    top: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
    name: { flex: 1 },
    sessions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    session: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radius.sm,
      backgroundColor: colors.background,
    },
    format: { color: colors.primary },
  });
