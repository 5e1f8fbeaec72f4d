import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Layout';
import { fixedColors } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeContext';

export function StepIndicator({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  const inactiveColor = useTheme().tones.neutral.border;
  return (
    <Row aria-hidden style={{ gap: 6 }}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={{
            width: index === stepIndex ? 24 : 8,
            height: 8,
            borderRadius: 4,
            backgroundColor: index <= stepIndex ? fixedColors.primary : inactiveColor,
          }}
        />
      ))}
    </Row>
  );
}
