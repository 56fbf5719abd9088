// The Ortolo mark, which is a virtual stop's ring, and the name beside it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { AppText } from '../AppText';

type LogoProps = {
  size?: number;
};

export function Logo({ size = 22 }: LogoProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.logo, { gap: size / 3 }]}>
      <View
        style={[
          styles.ring,
          {
            width: size,
            height: size,
            borderWidth: size / 3.6,
            borderColor: colors.accent,
          },
        ]}
      />
      <AppText
        variant="title"
        color="accent"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size, lineHeight: size * 1.25 }}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center' },
  ring: { borderRadius: radius.round },
});
