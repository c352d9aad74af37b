import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TouchableOpacity, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { Review } from '../../../contract/movie';
import { useFormats } from '../../hooks/settings/useLocale';
import { spacing, useColors } from '../../theme';
import { Caption } from '../ui/primitives/Caption';
import { Panel } from '../ui/primitives/Panel';

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const formats = useFormats();
  const { critic, outlet, fresh, quote, url, date } = review;
  const verdictColor = fresh ? colors.tertiary : colors.error;
  const title = outlet ?? t('reviews.title');

  return (
    <TouchableOpacity
      accessibilityRole={url ? 'link' : 'text'}
      activeOpacity={0.7}
      disabled={!url}
      onPress={() => url && navigation.navigate('Browser', { url, title })}
    >
      <Panel>
        <View style={styles.line}>
          {fresh !== null && (
            <>
              <Icon
                source={fresh ? 'thumb-up' : 'thumb-down'}
                size={16}
                color={verdictColor}
              />
              <Text variant="labelLarge" style={{ color: verdictColor }}>
                {t(fresh ? 'reviews.fresh' : 'reviews.rotten')}
              </Text>
            </>
          )}
          <Caption variant="bodySmall" style={styles.date}>
            {date && formats.fullDay(date)}
          </Caption>
        </View>
        <Text variant="bodyLarge">{quote}</Text>
        <View style={styles.line}>
          <Caption style={styles.byline}>
            {[critic, outlet].filter(Boolean).join(' · ')}
          </Caption>
          {url && (
            <Icon
              source="chevron-right"
              size={20}
              color={colors.onSurfaceVariant}
            />
          )}
        </View>
      </Panel>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1, textAlign: 'right' },
  byline: { flex: 1 },
});
