import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useRecentSearches } from '../../hooks/search/useSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Heading } from '../ui/layout/Heading';
import { Message } from '../ui/primitives/Message';
import { Row } from '../ui/primitives/Row';

export function RecentSearches({
  onChoose,
}: {
  onChoose: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { recent, clear } = useRecentSearches();
  const isOnline = useIsOnline();

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {recent.length > 0 && (
        <Heading
          title={t('search.recent')}
          action={{ label: t('common.clear'), onPress: clear }}
        />
      )}
      {recent.map(query => (
        <Row
          key={query}
          icon="history"
          title={query}
          onPress={() => onChoose(query)}
        />
      ))}
      {!isOnline && (
        <Message icon="cloud-off-outline" title={t('search.offline')} />
      )}
      {isOnline && recent.length === 0 && (
        <Message
          icon="movie-search-outline"
          title={t('search.intro')}
          text={t('search.introText')}
        />
      )}
    </ScrollView>
  );
}
