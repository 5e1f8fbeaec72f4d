import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';
import { useIsNarrowWindow } from '../theme/useIsNarrowWindow';
import { Column } from './Layout';

const REGULAR_RING = { size: 184, strokeWidth: 17 };
const NARROW_RING = { size: 148, strokeWidth: 12 };

export function ProgressRing({
  percent,
  children,
}: {
  percent: number;
  children: ReactNode;
}): ReactElement {
  const { fill, tint } = useTheme().tones.goal;
  const { size, strokeWidth } = useIsNarrowWindow() ? NARROW_RING : REGULAR_RING;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, padding: strokeWidth + 10, alignSelf: 'center' }}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={tint} />
          {percent > 0 && (
            <Circle
              {...circleProps}
              stroke={fill}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
