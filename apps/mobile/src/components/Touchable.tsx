import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useHapticFeedback } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: it dims while pressed and gives haptic feedback. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const playHaptic = useHapticFeedback();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.65 },
        // A selection that cannot be cleared still reads as selected.
        props.disabled && !props['aria-checked'] && { opacity: 0.45 },
      ]}
      onPress={() => {
        playHaptic();
        onPress();
      }}
    />
  );
}
