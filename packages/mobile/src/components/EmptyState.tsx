// An illustration, an explanation and the next step, in place of content.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { SpotIllustration } from './illustrations/SpotIllustration';

type EmptyStateProps = {
  /** The illustration's subject; without one it shows the shuttle. */
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** A smaller illustration and less space, for use in a sheet. */
  isCompact?: boolean;
  /** Further actions below `action`. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.state, !isCompact && styles.filling]}>
      <SpotIllustration
        icon={icon}
        tone={tone}
        width={isCompact || isLargeText ? 150 : 230}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action || children ? (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {children}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.l },
  filling: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  text: { gap: 6, maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: spacing.xs },
});
