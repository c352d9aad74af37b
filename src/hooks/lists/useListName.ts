import { useTranslation } from 'react-i18next';
import { isBuiltInList } from '../../../contract/library';
import { useEntry } from '../library/useShelf';

/** The name of a built-in or custom list. */
export function useListName(listId: string): string {
  const { t } = useTranslation();
  const custom = useEntry('lists', listId);
  return isBuiltInList(listId)
    ? t(`shelves.${listId}`)
    : (custom?.entry.name ?? t('lists.deletedList'));
}
