import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.65 };
const DISABLED_STYLE = { opacity: 0.4 };

/** The base of every control: a button role, a pressed state and a disabled state. */
export function Touchable({ style, disabled, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, disabled && DISABLED_STYLE]}
      {...props}
    />
  );
}
