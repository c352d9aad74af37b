import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomList } from '../../../contract/library';
import { useShelfCount } from '../../hooks/library/useShelf';
import { useCustomLists } from '../../hooks/lists/useCustomLists';
import type { Shown } from '../../modules/library/overlay';
import { SyncBadge } from '../sync/SyncBadge';
import { Heading } from '../ui/layout/Heading';
import { Row } from '../ui/primitives/Row';

function CustomListRow({ list }: { list: Shown<CustomList> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useShelfCount(list.entry.id);
  return (
    <Row
      icon="format-list-bulleted"
      title={list.entry.name}
      detail={t('lists.items', { count })}
      trailing={<SyncBadge shown={list} />}
      onPress={() => navigation.navigate('List', { listId: list.entry.id })}
    />
  );
}

/** The user's visible lists, on the Lists tab. */
export function CustomLists(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { all, visible } = useCustomLists();
  const manage = {
    label: t('lists.manage'),
    onPress: () => navigation.navigate('ManageLists'),
  };

  return (
    <>
      <Heading
        title={t('lists.custom')}
        action={all.length > 0 ? manage : undefined}
      />
      <Row
        icon="plus"
        title={t('lists.new')}
        onPress={() => navigation.navigate('ListForm', {})}
      />
      {visible.map(list => (
        <CustomListRow key={list.entry.id} list={list} />
      ))}
    </>
  );
}
