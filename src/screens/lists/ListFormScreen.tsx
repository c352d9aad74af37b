import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { LinkPrompt } from '../../components/account/LinkPrompt';
import { ListField } from '../../components/lists/ListField';
import { Screen } from '../../components/ui/layout/Screen';
import { UnsavedTextGuard } from '../../components/ui/layout/UnsavedTextGuard';
import { Button } from '../../components/ui/primitives/Button';
import { useAccountGate } from '../../hooks/account/useAccountGate';
import { useListForm } from '../../hooks/lists/useListForm';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function ListFormScreen({
  route,
  navigation,
}: ScreenProps<'ListForm'>): ReactElement {
  const { t } = useTranslation();
  const { control, hasUnsavedText, isSaved, submit } = useListForm(
    route.params,
  );
  // The link can end while the form is open.
  const { withAccount, prompt } = useAccountGate();

  // An effect, so that the guard has stood down before the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen title={t(route.params.listId ? 'lists.edit' : 'lists.new')}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <ListField control={control} name="name" />
        <ListField control={control} name="description" />
        <Button mode="contained" onPress={() => withAccount(submit)}>
          {t('common.save')}
        </Button>
      </ScrollView>
      <UnsavedTextGuard isActive={hasUnsavedText} />
      <LinkPrompt {...prompt} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, padding: spacing.lg },
});
