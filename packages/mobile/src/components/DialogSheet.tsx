// A modal sheet for a question or a short choice.

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type DialogSheetProps = {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the scrim and the system's back action. */
  onClose: () => void;
  children: ReactNode;
};

export function DialogSheet({
  isVisible,
  title,
  onClose,
  children,
}: DialogSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.l }]}
        />
        <Animated.View
          entering={SlideInDown}
          aria-modal
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.m },
            ]}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon={X}
                color="secondaryText"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  content: {
    gap: spacing.m,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.m,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.m,
  },
  title: { flex: 1, paddingTop: 10 },
}));
