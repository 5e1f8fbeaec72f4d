import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fixedColors } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Row } from './Layout';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** Shortcut buttons of equal width on one line, in place of radio chips that wrap. */
  isPresetRow?: boolean;
}

interface ChipProps {
  value: string;
  label: string;
  isSelected: boolean;
  isPresetRow?: boolean;
  onChange(value: string): void;
}

const Chip = memo(function Chip({
  value,
  label,
  isSelected,
  isPresetRow,
  onChange,
}: ChipProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      {...(isPresetRow
        ? { accessibilityState: { selected: isSelected } }
        : { role: 'radio', 'aria-checked': isSelected })}
      onPress={() => onChange(value)}
      style={[
        styles.chip,
        isPresetRow ? styles.presetChip : styles.radioChip,
        {
          backgroundColor: isSelected ? fixedColors.primary : theme.surface,
          borderColor: theme.border,
        },
      ]}
    >
      <Text
        variant="label"
        tone="accent"
        align="center"
        isCompact={isPresetRow}
        color={isSelected ? fixedColors.onFill : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isPresetRow,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row
      role={isPresetRow ? 'group' : 'radiogroup'}
      aria-label={label}
      wrap={!isPresetRow}
      style={styles.group}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          value={option.value}
          label={option.label}
          isSelected={option.value === value}
          isPresetRow={isPresetRow}
          onChange={onChange}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  presetChip: { flex: 1 },
  radioChip: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET_SIZE,
    padding: spacing.xs,
  },
});
