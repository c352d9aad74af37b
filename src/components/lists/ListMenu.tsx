import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Appbar } from 'react-native-paper';
import type { CustomList } from '../../../contract/library';
import { useRuntime } from '../../hooks/useRuntime';
import { ConfirmDialog } from '../ui/primitives/ConfirmDialog';

/** Edit and Delete, in a custom list's top bar. */
export function ListMenu({ list }: { list: CustomList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useRuntime();
  const [isAsking, setIsAsking] = useState(false);

  function deleteList(): void {
    navigation.goBack();
    library.remove(list);
  }

  return (
    <>
      <Appbar.Action
        icon="pencil-outline"
        accessibilityLabel={t('lists.edit')}
        onPress={() => navigation.navigate('ListForm', { listId: list.id })}
      />
      <Appbar.Action
        icon="trash-can-outline"
        accessibilityLabel={t('lists.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('lists.deleteQuestion', { name: list.name })}
          text={t('lists.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteList}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
