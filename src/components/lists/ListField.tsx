import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type ListFields,
  MAX_LIST_DESCRIPTION_LENGTH,
  MAX_LIST_NAME_LENGTH,
} from '../../../contract/library';
import type { Messages } from '../../i18n/locales/en';
import { TextField } from '../ui/primitives/TextField';

type Problem = keyof Messages['listForm']['problems'];

const LIMITS = {
  name: MAX_LIST_NAME_LENGTH,
  description: MAX_LIST_DESCRIPTION_LENGTH,
};

interface ListFieldProps {
  control: Control<ListFields>;
  name: keyof ListFields;
}

export function ListField({ control, name }: ListFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message as Problem | undefined;
  const limit = LIMITS[name];

  return (
    <TextField
      label={t(`listForm.${name}`)}
      value={field.value}
      onChangeText={field.onChange}
      error={problem && t(`listForm.problems.${problem}`, { limit })}
      limit={limit}
      autoFocus={name === 'name'}
      multiline={name === 'description'}
    />
  );
}
