import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useLocale } from '../locales/LocaleContext';
import { useTheme } from '../theme/ThemeContext';
import { CONTROL_HEIGHT, radius, spacing } from '../theme/tokens';
import { fontFamilies, MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../theme/typography';
import { useFontScale } from '../theme/useFontScale';
import { Caption } from './Caption';
import { Row } from './Layout';
import { Text } from './Text';

const INPUT_HEIGHT = CONTROL_HEIGHT - 2;
const EXPANDED_HEIGHT = 2 * CONTROL_HEIGHT;

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label. */
  label: string;
  ref?: Ref<TextInput>;
  /** `number` and `stepper` open the decimal pad. */
  variant?: 'text' | 'number' | 'stepper';
  prefix?: string;
  suffix?: string;
  accessory?: ReactNode;
  isInvalid?: boolean;
}

export function InputBox({
  label,
  variant = 'text',
  prefix,
  suffix,
  accessory,
  isInvalid,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const theme = useTheme();
  const { t } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const heightScale = Math.max(1, useFontScale());
  const multilineHeight = isFocused || props.value !== '' ? EXPANDED_HEIGHT : INPUT_HEIGHT;
  const highlightColor = theme.tones[isInvalid ? 'danger' : 'accent'].fill;
  // The iOS decimal pad has no return key; these props add a toolbar that dismisses it.
  const numericProps: TextInputProps = {
    inputMode: 'decimal',
    enterKeyHint: 'done',
    inputAccessoryViewButtonLabel: t('common.done'),
    autoComplete: 'off',
    selectTextOnFocus: true,
  };
  return (
    <Row
      gap="xs"
      style={[
        styles.box,
        variant === 'stepper' && styles.stepperBox,
        { backgroundColor: theme.surface, borderColor: theme.tones.neutral.border },
        (isFocused || isInvalid) && {
          borderColor: highlightColor,
          boxShadow: `0 0 0 1px ${highlightColor}`,
        },
      ]}
    >
      {prefix !== undefined && !props.value?.startsWith(prefix) && (
        <Text aria-hidden isCompact tone="neutral" style={styles.prefix}>
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.tones.neutral.text}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={variant === 'text' ? MAX_FONT_SCALE : MAX_COMPACT_FONT_SCALE}
        {...(variant !== 'text' && numericProps)}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          variant !== 'text' && props.value !== '' && styles.numberInput,
          variant === 'stepper' && styles.stepperInput,
          props.multiline && [styles.multilineInput, { height: multilineHeight * heightScale }],
          { color: theme.text },
        ]}
      />
      {suffix !== undefined && <Caption isCompact>{suffix}</Caption>}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md + 2, borderRadius: radius.field, borderWidth: 1 },
  stepperBox: { width: 64, paddingHorizontal: 0 },
  prefix: { fontSize: 17 },
  input: {
    flex: 1,
    minWidth: 0,
    height: INPUT_HEIGHT,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numberInput: { fontFamily: fontFamilies.bold, fontSize: 19 },
  stepperInput: { height: 46, textAlign: 'center', fontSize: 21 },
  multilineInput: { paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
