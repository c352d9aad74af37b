import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { groupBy } from '../../../contract/collections';
import { DatesCountry } from '../../components/reminders/DatesCountry';
import { ReleaseRow } from '../../components/reminders/ReleaseRow';
import { WeekNote } from '../../components/reminders/WeekNote';
import { Heading } from '../../components/ui/layout/Heading';
import { Screen } from '../../components/ui/layout/Screen';
import { useOutlook } from '../../hooks/reminders/useOutlook';
import { useFormats, useToday } from '../../hooks/settings/useLocale';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRuntime } from '../../hooks/useRuntime';
import {
  releasesAfterWeek,
  releasesInWeek,
} from '../../modules/reminders/upcoming';
import { spacing } from '../../theme';

export function ThisWeekScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync, reminders } = useRuntime();
  const formats = useFormats();
  const today = useToday();
  const outlook = useOutlook();

  const byDay = groupBy(releasesInWeek(outlook, today), release => release.day);
  const sections = [
    ...[...byDay].map(([day, data]) => ({
      key: day,
      title: formats.dayWithWeekday(day),
      data,
    })),
    {
      key: 'later',
      title: t('thisWeek.later'),
      data: releasesAfterWeek(outlook, today),
    },
  ].filter(section => section.data.length > 0);

  return (
    <Screen title={t('thisWeek.title')}>
      <SectionList
        sections={sections}
        keyExtractor={({ movie, kind }) => `${movie.id} ${kind}`}
        renderSectionHeader={({ section }) => <Heading title={section.title} />}
        renderItem={({ item, section }) => (
          <ReleaseRow
            release={item}
            detail={
              section.key === 'later' ? formats.fullDay(item.day) : undefined
            }
          />
        )}
        stickySectionHeadersEnabled={false}
        refreshControl={usePullToRefresh(() =>
          sync.refresh().then(reminders.refresh),
        )}
        ListHeaderComponent={
          <WeekNote outlook={outlook} isQuiet={byDay.size === 0} />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <DatesCountry />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', padding: spacing.lg },
});
