import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { fixedColors, type Tone } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import {
  CONTROL_HEIGHT,
  DIAGONAL_GRADIENT,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { IsOnTintedCardContext } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'tinted' | 'link';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** The color of the `tinted` and `link` variants. */
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row with other buttons. */
  flex?: boolean;
}

interface ButtonAppearance {
  style: ViewStyle;
  color: string;
  textVariant: TextVariant;
}

function useButtonAppearance(variant: ButtonVariant, tone: Tone): ButtonAppearance {
  const theme = useTheme();
  const { text: color, tint } = theme.tones[tone];
  const tintedFill = useContext(IsOnTintedCardContext) ? theme.translucentSurface : tint;
  const filled = { color: fixedColors.onFill, textVariant: 'heading' } as const;
  switch (variant) {
    case 'primary':
      return {
        ...filled,
        style: { backgroundColor: fixedColors.primary, boxShadow: fixedColors.primaryShadow },
      };
    case 'destructive':
      return { ...filled, style: { backgroundColor: fixedColors.destructive } };
    case 'secondary':
      return { ...filled, color: theme.text, style: { backgroundColor: theme.track } };
    case 'tinted':
      return {
        color,
        textVariant: 'label',
        style: { minHeight: TOUCH_TARGET_SIZE, backgroundColor: tintedFill },
      };
    case 'link':
      return {
        color,
        textVariant: 'label',
        style: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.xs },
      };
  }
}

export function Button({
  label,
  variant = 'primary',
  tone = 'accent',
  icon,
  trailingIcon,
  isBusy,
  ...props
}: ButtonProps): ReactElement {
  const { style, color, textVariant } = useButtonAppearance(variant, tone);
  const iconSize = textVariant === 'heading' ? 22 : 18;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[styles.button, style, props.flex && styles.flex]}
    >
      {variant === 'primary' && (
        <LinearGradient
          {...DIAGONAL_GRADIENT}
          colors={fixedColors.primaryGradient}
          style={styles.gradient}
        />
      )}
      <Row justify="center" style={styles.content}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon name={icon} color={color} size={iconSize} />
        )}
        <Text variant={textVariant} color={color} align="center">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={iconSize} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  flex: { flexGrow: 1 },
  content: { gap: 6 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.field },
});
