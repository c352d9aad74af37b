import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaysQuestion } from '../../hooks/library/useRemoval';
import { ConfirmDialog } from '../ui/primitives/ConfirmDialog';

export function PlaysDialog({ item, ...answers }: PlaysQuestion): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('lists.deletePlaysQuestion', { plays: item.plays })}
      text={t('lists.deletePlaysText', { title: item.movie.title })}
      confirmLabel={t('common.delete')}
      {...answers}
    />
  );
}
