import type { CalendarDate } from '@kilowage/core';
import { Text } from '@kilowage/mobile/src/components/Text';
import { Touchable } from '@kilowage/mobile/src/components/Touchable';
import { useToday } from '@kilowage/mobile/src/hooks/storeContexts';
import { useLocale } from '@kilowage/mobile/src/locales/LocaleContext';
import { fixedColors } from '@kilowage/mobile/src/theme/palette';
import { radius, TOUCH_TARGET_SIZE } from '@kilowage/mobile/src/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface DatePickerCellProps {
  date: CalendarDate;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function DatePickerCell({
  date,
  isSelected,
  isDisabled,
  onPress,
}: DatePickerCellProps): ReactElement {
  const { formatDate } = useLocale();
  const isToday = date === useToday();
  return (
    <Touchable
      aria-label={formatDate(date, 'dayWithYear')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text isCompact weight="semibold" color={isSelected ? fixedColors.onFill : undefined}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { borderWidth: 1.5, borderColor: fixedColors.primary },
  selected: { backgroundColor: fixedColors.primary },
});
