import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { IconButton, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Colors, radius, spacing, useStyles } from '../../../theme';

export interface SheetControl {
  isOpen: boolean;
  onClose: () => void;
}

type SheetProps = PropsWithChildren<SheetControl & { title: string }>;

/** A bottom sheet. Its children mount afresh each time it opens. */
export function Sheet({
  isOpen,
  onClose,
  title,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  const insets = useSafeAreaInsets();

  return (
    <Modal
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      backdropOpacity={0.55}
      useNativeDriverForBackdrop
      style={[styles.modal, { paddingTop: insets.top + spacing.lg }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.sheet}>
        <View style={styles.header}>
          <Text variant="titleLarge" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    modal: { justifyContent: 'flex-end', margin: 0 },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.elevation.level1,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    title: { flex: 1 },
    content: {
      gap: spacing.lg,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
    },
  });
