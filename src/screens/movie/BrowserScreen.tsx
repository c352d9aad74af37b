import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Appbar } from 'react-native-paper';
import { Screen } from '../../components/ui/layout/Screen';
import { Message } from '../../components/ui/primitives/Message';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { isWebAddress } from '../../utils/isWebAddress';

export function BrowserScreen({ route }: ScreenProps<'Browser'>): ReactElement {
  const { t } = useTranslation();
  const { url, title } = route.params;
  const { WebView, device } = useRuntime().services;
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(!isOnline);

  const openOutside = (
    <Appbar.Action
      icon="open-in-new"
      accessibilityLabel={t('browser.openOutside')}
      onPress={() => device.openUrl(url)}
    />
  );
  const retry = {
    label: t('common.retry'),
    onPress: () => setHasFailed(false),
  };

  return (
    <Screen title={title} actions={openOutside}>
      {hasFailed ? (
        <Message
          icon="web-off"
          title={t('browser.failed')}
          text={isOnline ? undefined : t('common.needsConnection')}
          action={isOnline ? retry : undefined}
        />
      ) : (
        <WebView
          source={{ uri: url }}
          mayOpen={isWebAddress}
          onError={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
}
