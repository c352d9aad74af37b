import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  isListNameTaken,
  type ListFields,
  listFieldsSchema,
} from '../../../contract/library';
import type { RootParams } from '../../navigation/routes';
import { useShelf } from '../library/useShelf';
import { useRuntime } from '../useRuntime';

interface ListForm extends Pick<UseFormReturn<ListFields>, 'control'> {
  hasUnsavedText: boolean;
  isSaved: boolean;
  submit(): void;
}

export function useListForm({
  listId,
  firstMovie,
}: RootParams['ListForm']): ListForm {
  const { library } = useRuntime();
  const lists = useShelf('lists').map(({ entry }) => entry);
  const existing = lists.find(list => list.id === listId);
  const others = lists.filter(list => list !== existing);

  // Trakt allows twins, so a list that came with one may keep its name.
  const schema = listFieldsSchema.refine(
    ({ name }) => name === existing?.name || !isListNameTaken(name, others),
    { path: ['name'], error: 'nameTaken' },
  );
  const { control, formState, handleSubmit } = useForm<ListFields>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: existing?.name ?? '',
      description: existing?.description ?? '',
    },
  });

  const save = handleSubmit(fields => {
    const savedId = library.saveList(fields, existing);
    if (firstMovie) {
      library.addTo(savedId, firstMovie);
    }
  });

  return {
    control,
    hasUnsavedText: formState.isDirty && !formState.isSubmitSuccessful,
    isSaved: formState.isSubmitSuccessful,
    submit: () => save(),
  };
}
