// The base of everything that can be tapped: it shows the press and acts once.

import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<
  PressableProps,
  'onPress' | 'style' | 'children'
> & {
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Touchable({
  onPress,
  style,
  role = 'button',
  ...props
}: TouchableProps) {
  const isHandlingPress = useRef(false);

  function handlePress() {
    if (isHandlingPress.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isHandlingPress.current = true;
      void result.finally(() => {
        isHandlingPress.current = false;
      });
    }
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
