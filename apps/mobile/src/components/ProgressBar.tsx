import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeContext';
import { radius } from '../theme/tokens';
import { useAnimatedNumber } from './useAnimatedNumber';

export function ProgressBar({ percent, label }: { percent: number; label: string }): ReactElement {
  const theme = useTheme();
  const animatedPercent = useAnimatedNumber(percent);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: theme.track }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: theme.tones.goal.fill }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radius.round, overflow: 'hidden' },
});
