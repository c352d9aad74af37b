import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useUnsentChanges } from '../../hooks/sync/useSync';
import { useIsOnline } from '../../hooks/useIsOnline';
import { LeaveRow } from '../account/LeaveRow';
import { Row } from '../ui/primitives/Row';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const count = useUnsentChanges().length;

  if (!account) {
    return (
      <Row
        icon="link-variant"
        title={t('account.link')}
        detail={t(isOnline ? 'account.notLinked' : 'common.needsConnection')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('LinkAccount')}
      />
    );
  }
  return (
    <>
      <LeaveRow
        how="unlink"
        icon="link-variant-off"
        detail={t('account.linkedAs', { username: account.username })}
      />
      <Row
        icon="sync"
        title={t('sync.title')}
        detail={
          count > 0 ? t('sync.pendingCount', { count }) : t('sync.allSent')
        }
        onPress={() => navigation.navigate('UnsentChanges')}
      />
    </>
  );
}
