// Asks before an action that cannot be undone.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { DialogSheet } from './DialogSheet';

type ConfirmSheetProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
};

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmButton,
  cancelLabel,
  onCancel,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <DialogSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <AppText color="secondaryText">{message}</AppText>
      {children}
      <View style={styles.buttons}>
        <Button variant="destructive" {...confirmButton} />
        <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </View>
    </DialogSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.s, marginTop: spacing.s },
});
