import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import { LinkPrompt } from './LinkPrompt';

/** Appears over any screen when the link has ended without the user asking. */
export function LinkLostPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useRuntime().stores;
  const linkWasLost = useStore(session, state => state.linkWasLost);
  const close = (): void => session.setState({ linkWasLost: false });

  return (
    <LinkPrompt
      isOpen={linkWasLost}
      text={t('account.linkLost')}
      onClose={close}
      onLink={() => {
        close();
        navigation.navigate('LinkAccount');
      }}
    />
  );
}
