import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
} from '../../../contract/catalogue';
import { RecentSearches } from '../../components/search/RecentSearches';
import { SearchResults } from '../../components/search/SearchResults';
import { Screen } from '../../components/ui/layout/Screen';
import { Message } from '../../components/ui/primitives/Message';
import { SearchBox } from '../../components/ui/primitives/SearchBox';
import { useSearchBox } from '../../hooks/search/useSearchBox';
import { spacing } from '../../theme';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { text, query, type, choose } = useSearchBox();
  const isTooShort = query.length < MIN_QUERY_LENGTH;
  const isTooLong = query.length > MAX_QUERY_LENGTH;

  return (
    <Screen title={t('search.title')}>
      <View style={styles.box}>
        <SearchBox
          label={t('search.placeholder')}
          value={text}
          onChangeText={type}
        />
      </View>
      {isTooShort && <RecentSearches onChoose={choose} />}
      {isTooLong && (
        <Message
          icon="text-long"
          title={t('common.tooLong', { limit: MAX_QUERY_LENGTH })}
        />
      )}
      {!isTooShort && !isTooLong && (
        <SearchResults key={query} query={query} onChooseRecent={choose} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { paddingTop: spacing.sm } });
