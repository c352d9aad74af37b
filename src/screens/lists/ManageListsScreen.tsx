import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CUSTOM_LIST_SORTS } from '../../../contract/settings';
import { Heading } from '../../components/ui/layout/Heading';
import { Screen } from '../../components/ui/layout/Screen';
import { ChoiceChips } from '../../components/ui/primitives/ChoiceChips';
import { Message } from '../../components/ui/primitives/Message';
import { ToggleRow } from '../../components/ui/primitives/ToggleRow';
import { useCustomLists } from '../../hooks/lists/useCustomLists';
import { useSetting } from '../../hooks/settings/useSetting';
import type { ScreenProps } from '../../navigation/routes';

export function ManageListsScreen({
  navigation,
}: ScreenProps<'ManageLists'>): ReactElement {
  const { t } = useTranslation();
  const { all, isHidden, setHidden } = useCustomLists();
  const [sort, setSort] = useSetting('customListSort');

  return (
    <Screen title={t('manageLists.title')}>
      {all.length === 0 ? (
        <Message
          icon="playlist-plus"
          title={t('manageLists.none')}
          text={t('manageLists.noneText')}
          action={{
            label: t('lists.new'),
            onPress: () => navigation.navigate('ListForm', {}),
          }}
        />
      ) : (
        <ScrollView>
          <Heading title={t('sort.label')} />
          <ChoiceChips
            label={t('sort.label')}
            options={CUSTOM_LIST_SORTS}
            value={sort}
            labelOf={option => t(`sort.${option}`)}
            onChange={setSort}
          />
          <Heading title={t('manageLists.hide')} />
          {all.map(({ entry: list }) => (
            <ToggleRow
              key={list.id}
              role="switch"
              icon={isHidden(list) ? 'eye-off-outline' : 'eye-outline'}
              title={list.name}
              detail={t(
                isHidden(list) ? 'manageLists.hidden' : 'manageLists.visible',
              )}
              isOn={isHidden(list)}
              onChange={hidden => setHidden(list, hidden)}
            />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}
