import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../primitives/ConfirmDialog';

/** Asks before the user leaves a screen with typed text that is not saved. */
export function UnsavedTextGuard({
  isActive,
}: {
  isActive: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmDialog
        title={t('common.unsavedQuestion')}
        text={t('common.unsavedText')}
        confirmLabel={t('common.discard')}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onCancel={() => setLeaving(null)}
      />
    )
  );
}
