import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';
import { Column } from './Layout';

const SIZE = 184;
const STROKE_WIDTH = 17;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function ProgressRing({
  percent,
  children,
}: {
  percent: number;
  children: ReactNode;
}): ReactElement {
  const { fill, tint } = useTheme().tones.goal;
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={tint} />
          {percent > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={fill}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, padding: STROKE_WIDTH + 10, alignSelf: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
