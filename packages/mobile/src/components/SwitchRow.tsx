// A setting that is on or off. The whole row toggles it.

import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Omit<ListRowProps, 'onPress'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
};

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      indicator={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            disabled={props.disabled ?? false}
            trackColor={{ false: colors.control, true: colors.button }}
            thumbColor={colors.onButton}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
