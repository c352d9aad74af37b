import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BUILT_IN_LISTS } from '../../../contract/library';
import { LinkPanel } from '../../components/account/LinkPanel';
import { WatchingBanner } from '../../components/checkIn/WatchingBanner';
import { CustomLists } from '../../components/lists/CustomLists';
import { ShelfTile } from '../../components/lists/ShelfTile';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Grid } from '../../components/ui/layout/Grid';
import { Screen } from '../../components/ui/layout/Screen';
import { useAccount } from '../../hooks/account/useAccount';
import { usePullToSync } from '../../hooks/sync/useSync';
import { spacing } from '../../theme';

export function ListsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <Screen title={t('lists.title')}>
      <WatchingBanner />
      <ScrollView
        refreshControl={usePullToSync()}
        contentContainerStyle={styles.content}
      >
        <Grid columns={2}>
          {BUILT_IN_LISTS.map(list => (
            <ShelfTile key={list} shelf={list} />
          ))}
          <ShelfTile shelf="ratings" />
        </Grid>
        {account ? <CustomLists /> : <LinkPanel />}
      </ScrollView>
      <SyncBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.sm } });
