import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text } from 'react-native-paper';
import { type Colors, useColors, useStyles } from '../../theme';

export function SwipeToRemove({
  onRemove,
  children,
}: PropsWithChildren<{ onRemove: () => void }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  const color = useColors().onErrorContainer;
  const swipeable = useRef<SwipeableMethods>(null);

  const underlay = (
    <View aria-hidden style={styles.underlay}>
      <Icon source="trash-can-outline" size={24} color={color} />
      <Text variant="labelMedium" style={{ color }}>
        {t('common.remove')}
      </Text>
    </View>
  );

  function onSwiped(): void {
    // The list reuses this row for another movie, which must not start open.
    swipeable.current?.reset();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={() => underlay}
      rightThreshold={80}
      overshootRight={false}
      onSwipeableOpen={onSwiped}
    >
      {children}
    </Swipeable>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    underlay: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 120,
      backgroundColor: colors.errorContainer,
    },
  });
