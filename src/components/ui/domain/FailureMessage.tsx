import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf } from '../../../../contract/failure';
import { useFailureText } from '../../../hooks/useFailureText';
import { Message } from '../primitives/Message';

interface FailureMessageProps {
  error: Error;
  onRetry: () => void;
}

export function FailureMessage({
  error,
  onRetry,
}: FailureMessageProps): ReactElement {
  const { t } = useTranslation();
  const describe = useFailureText();
  const failure = failureOf(error);
  return (
    <Message
      icon={
        failure.reason === 'offline'
          ? 'cloud-off-outline'
          : 'alert-circle-outline'
      }
      title={t('common.couldNotLoad')}
      text={describe(failure)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
