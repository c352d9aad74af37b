import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useAccount } from '../../hooks/account/useAccount';
import { useUnsentChanges } from '../../hooks/sync/useSync';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNotice, useNoticeOfFailure } from '../../hooks/useNotice';
import { useRuntime } from '../../hooks/useRuntime';
import { ConfirmDialog } from '../ui/primitives/ConfirmDialog';
import { Row, type RowLabel } from '../ui/primitives/Row';

interface LeaveRowProps extends Omit<RowLabel, 'title'> {
  how: 'unlink' | 'deleteMyData';
}

/** Unlinks or deletes, after a question that warns of any unsent changes. */
export function LeaveRow({ how, icon, detail }: LeaveRowProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const isOnline = useIsOnline();
  const showNotice = useNotice();
  const unsent = useUnsentChanges().length;
  const unsentWarning =
    unsent > 0 ? t('account.unsentWarning', { count: unsent }) : undefined;
  const isLinked = useAccount() !== null;
  const [isAsking, setIsAsking] = useState(false);
  const leaving = useMutation({
    mutationFn: account[how],
    onMutate: () => setIsAsking(false),
    onSuccess: () => showNotice({ text: t(`account.${how}.done`) }),
    onError: useNoticeOfFailure(),
  });

  return (
    <>
      <Row
        icon={icon}
        title={t(`account.${how}.title`)}
        detail={isOnline ? detail : t('common.needsConnection')}
        trailing={leaving.isPending && <ActivityIndicator />}
        disabled={!isOnline || leaving.isPending}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t(`account.${how}.question`)}
          text={t(`account.${how}.text`)}
          warning={isLinked ? unsentWarning : t('account.unlinkedWarning')}
          confirmLabel={t(`account.${how}.confirm`)}
          onConfirm={() => leaving.mutate()}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
