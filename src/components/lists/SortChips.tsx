import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOVIE_SORTS, type MovieSort } from '../../modules/library/arrange';
import { type Choice, ChoiceChips } from '../ui/primitives/ChoiceChips';

export function SortChips(
  choice: Pick<Choice<MovieSort>, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      label={t('sort.label')}
      options={MOVIE_SORTS}
      labelOf={sort => t(`sort.${sort}`)}
      {...choice}
    />
  );
}
