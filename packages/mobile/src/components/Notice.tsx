// A tinted message inside a screen. Warnings and errors are announced.

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radius, spacing, tones, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { LinkButton } from './LinkButton';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

type NoticeProps = {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
};

export function Notice({
  tone,
  icon: Icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'warning' || tone === 'error';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View
      style={[
        styles.notice,
        isLargeText && styles.stacked,
        action && !isLargeText && styles.withAction,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon size={20} color={colors[foreground]} />
      <View style={!isLargeText && styles.content}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          style={styles.text}
        >
          {title ? (
            <AppText variant="bodyStrong" color={isAlert ? foreground : 'text'}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText style={styles.message}>{message}</AppText> : null}
        </View>
        {action && (
          <LinkButton
            {...action}
            color={tone === 'neutral' ? 'accent' : foreground}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.m,
    paddingHorizontal: 14,
    paddingVertical: spacing.m,
    borderRadius: radius.s,
  },
  stacked: { flexDirection: 'column', gap: spacing.xs },
  withAction: { paddingBottom: 0 },
  content: { flex: 1 },
  text: { gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
});
