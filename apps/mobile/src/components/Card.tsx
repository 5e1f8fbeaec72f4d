import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import { DIAGONAL_GRADIENT, radius, spacing, type SpacingName } from '../theme/tokens';
import { Touchable } from './Touchable';

const TINTED_BORDER_WIDTH = 1.5;

/** A second tint over a card's gradient would take text below a contrast of 4.5:1. */
export const IsOnTintedCardContext = createContext(false);

export interface CardProps extends Pick<
  ViewProps,
  | 'children'
  | 'style'
  | 'testID'
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
> {
  tone?: Tone;
  gap?: SpacingName;
  padding?: SpacingName;
  onPress?(): void;
}

export function Card({
  tone,
  gap,
  padding = 'lg',
  onPress,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const theme = useTheme();
  const colors = tone && theme.tones[tone];
  const cardStyle = [
    styles.card,
    {
      backgroundColor: theme.surface,
      borderColor: theme.border,
      padding: spacing[padding],
      gap: gap && spacing[gap],
    },
    colors && {
      borderColor: colors.border,
      borderWidth: TINTED_BORDER_WIDTH,
      boxShadow: colors.shadow,
    },
    style,
  ];
  const content = (
    <IsOnTintedCardContext value={tone !== undefined}>
      {colors && (
        <LinearGradient {...DIAGONAL_GRADIENT} colors={colors.gradient} style={styles.gradient} />
      )}
      {children}
    </IsOnTintedCardContext>
  );
  return onPress ? (
    <Touchable {...props} style={cardStyle} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...props} style={cardStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.card - TINTED_BORDER_WIDTH },
});
