import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountryName } from '../../hooks/settings/useCountryName';
import { useLocale } from '../../hooks/settings/useLocale';
import { Caption } from '../ui/primitives/Caption';

/** Says whose release dates are in use. */
export function DatesCountry(): ReactElement {
  const { t } = useTranslation();
  const nameOf = useCountryName();
  const country = nameOf(useLocale().country);
  return (
    <Caption variant="bodySmall">{t('reminder.datesFor', { country })}</Caption>
  );
}
