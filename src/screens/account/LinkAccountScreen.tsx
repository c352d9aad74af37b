import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureMessage } from '../../components/ui/domain/FailureMessage';
import { Screen } from '../../components/ui/layout/Screen';
import { Spinner } from '../../components/ui/primitives/Spinner';
import { useLinkFlow } from '../../hooks/account/useLinkFlow';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';

export function LinkAccountScreen({
  navigation,
}: ScreenProps<'LinkAccount'>): ReactElement {
  const { t } = useTranslation();
  const { WebView } = useRuntime().services;
  const { signInUrl, error, mayOpen, onPageError, restart } = useLinkFlow(
    navigation.goBack,
  );

  return (
    <Screen title={t('account.signIn')}>
      {error && <FailureMessage error={error} onRetry={restart} />}
      {!error && !signInUrl && <Spinner />}
      {!error && signInUrl && (
        <WebView
          source={{ uri: signInUrl }}
          mayOpen={mayOpen}
          onError={onPageError}
        />
      )}
    </Screen>
  );
}
