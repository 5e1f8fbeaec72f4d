import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { fixedColors } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnimatedNumber } from './useAnimatedNumber';

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  /** A visible word under the switch. */
  caption?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, caption, value, onChange }: ToggleProps): ReactElement {
  const theme = useTheme();
  const offset = useAnimatedNumber(value ? 20 : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? fixedColors.switchOn : theme.tones.neutral.border },
        ]}
      >
        <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
          <View style={[styles.thumb, { boxShadow: theme.shadow }]} />
        </Animated.View>
      </View>
      {caption !== undefined && (
        <Text variant="small" tone="neutral" isCompact>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    gap: 2,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 50, padding: 2, borderRadius: radius.round },
  thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: fixedColors.onFill },
});
