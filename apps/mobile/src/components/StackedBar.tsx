import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import { Row } from './Layout';

interface StackedBarProps {
  segments: readonly { tone: Tone; value: number }[];
  height: number;
}

/** A horizontal bar split in proportion. The figures that it illustrates stand beside it as text. */
export function StackedBar({ segments, height }: StackedBarProps): ReactElement {
  const { tones } = useTheme();
  const total = segments.reduce((sum, { value }) => sum + value, 0);
  return (
    <Row
      aria-hidden
      style={{
        height,
        gap: height > 4 ? 2 : 1,
        borderRadius: height / 2,
        overflow: 'hidden',
        alignSelf: 'stretch',
      }}
    >
      {segments
        .filter(({ value }) => value > 0)
        .map(({ tone, value }) => (
          <View
            key={tone}
            style={{
              flexGrow: (100 * value) / total,
              minWidth: 3,
              height,
              backgroundColor: tones[tone].fill,
            }}
          />
        ))}
    </Row>
  );
}
