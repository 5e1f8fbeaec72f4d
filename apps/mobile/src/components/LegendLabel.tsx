import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import { Row } from './Layout';
import { Text } from './Text';

export function LegendLabel({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <Row style={{ gap: 6, flexShrink: 1 }}>
      <View style={{ width: 10, height: 10, borderRadius: 5, backgroundColor }} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}
