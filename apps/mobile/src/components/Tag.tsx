import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';

export function Tag({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      style={{
        backgroundColor,
        borderRadius: radius.tag,
        paddingHorizontal: spacing.sm - 1,
        paddingVertical: 3,
        maxWidth: '100%',
      }}
    >
      <Text variant="small" weight="semibold" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
