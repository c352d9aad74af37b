import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failureOf } from '../../../contract/failure';
import { usePurchase } from '../../hooks/pro/usePro';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { Button } from '../ui/primitives/Button';
import { Caption } from '../ui/primitives/Caption';

export function PurchaseButtons(): ReactElement {
  const { t } = useTranslation();
  const describe = useFailureText();
  const isOnline = useIsOnline();
  const purchase = usePurchase();

  return (
    <View style={styles.buttons}>
      {!isOnline && <Caption>{t('common.needsConnection')}</Caption>}
      {purchase.error && (
        <Caption isError>{describe(failureOf(purchase.error))}</Caption>
      )}
      {purchase.data && (
        <Caption isNews>{t(`pro.outcomes.${purchase.data}`)}</Caption>
      )}
      {(['buy', 'restore'] as const).map(how => (
        <Button
          key={how}
          mode={how === 'buy' ? 'contained' : 'text'}
          loading={purchase.isPending && purchase.variables === how}
          disabled={!isOnline || purchase.isPending}
          onPress={() => purchase.mutate(how)}
        >
          {t(`pro.${how}`)}
        </Button>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, padding: spacing.lg },
});
