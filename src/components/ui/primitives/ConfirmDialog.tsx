import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { spacing, useColors } from '../../../theme';
import { Button } from './Button';
import { Caption } from './Caption';

interface ConfirmDialogProps {
  title: string;
  text: string;
  warning?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. It is open while it is rendered. */
export function ConfirmDialog({
  title,
  text,
  warning,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useEffect(() => Keyboard.dismiss(), []);

  // A native modal, unlike Paper's portal, keeps TalkBack inside the dialog.
  return (
    <Modal transparent onRequestClose={onCancel}>
      <Dialog visible onDismiss={onCancel}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content style={styles.content}>
          <Caption>{text}</Caption>
          {warning && <Caption isError>{warning}</Caption>}
        </Dialog.Content>
        <Dialog.Actions style={styles.actions}>
          <Button onPress={onCancel}>{t('common.cancel')}</Button>
          <Button textColor={colors.error} onPress={onConfirm}>
            {confirmLabel}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  actions: { flexWrap: 'wrap' },
});
