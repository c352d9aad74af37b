import { useTranslation } from 'react-i18next';
import type { Failure } from '../../contract/failure';

/** Returns a function that turns a reason code into a sentence. */
export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation();
  return ({ reason, limit }) =>
    limit ? t('failure.namedAccountLimit', { limit }) : t(`failure.${reason}`);
}
