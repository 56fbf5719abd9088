// The frame of a screen without a map: header, content and pinned footer.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { createStylesHook, spacing } from '../theme';
import { FormScrollView } from './FormScrollView';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';

type ScreenProps = {
  title?: string;
  canGoBack?: boolean;
  /** Stays above the keyboard. With large text it scrolls with the content. */
  footer?: ReactNode;
  /** False if `children` scroll themselves; they then get no padding. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
};

export function Screen({
  title,
  canGoBack = true,
  footer,
  isScrollable = true,
  refreshControl,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFooterInline = useIsLargeText() && isScrollable;
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content pads already.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader
        title={title}
        isLarge={isTab}
        canGoBack={canGoBack && !isTab}
      />
      <OfflineBanner style={styles.offlineBanner} />
      <View style={[styles.body, { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <FormScrollView
            isAboveFooter={Boolean(footer) && !isFooterInline}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
            {footer && isFooterInline ? (
              <View style={styles.inlineFooter}>{footer}</View>
            ) : null}
          </FormScrollView>
        ) : (
          children
        )}
        {footer && !isFooterInline ? (
          <View style={styles.footer}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  offlineBanner: { marginHorizontal: spacing.xl, marginBottom: spacing.s },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.l,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.s,
    paddingBottom: spacing.l,
  },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.s,
  },
  inlineFooter: { gap: spacing.s, marginTop: 'auto' },
}));
