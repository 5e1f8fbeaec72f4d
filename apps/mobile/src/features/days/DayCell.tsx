import {
  getTotalHours,
  HOUR_KINDS,
  isDateInRange,
  SUPPORTED_DATE_RANGE,
  type CalendarDate,
  type DayLog,
} from '@kilowage/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/Figure';
import { StackedBar } from '../../components/StackedBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import { formatHours } from '../../locales/units';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

interface DayCellProps {
  date: CalendarDate;
  day: DayLog | undefined;
  hasWeekday?: boolean;
  onPress(date: CalendarDate): void;
}

/** One date of the day strip or the calendar, with its hours by kind. */
export const DayCell = memo(function DayCell({
  date,
  day,
  hasWeekday,
  onPress,
}: DayCellProps): ReactElement {
  const { t, formatDate } = useLocale();
  const { tint, border } = useTheme().tones.accent;
  const isToday = useToday() === date;
  const hoursText = day && formatHours(getTotalHours(day));
  return (
    <Touchable
      aria-label={`${formatDate(date, 'day')}, ${hoursText ?? t('log.notLogged')}`}
      disabled={!isDateInRange(date, SUPPORTED_DATE_RANGE)}
      onPress={() => onPress(date)}
      style={[styles.cell, isToday && { backgroundColor: tint, borderColor: border }]}
    >
      {hasWeekday && (
        <Text variant="small" tone="neutral" isCompact>
          {formatDate(date, 'weekdayShort')}
        </Text>
      )}
      <Text variant="heading" isCompact weight={day || isToday ? 'bold' : 'regular'}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
      <Figure
        variant="small"
        align="center"
        value={hoursText ?? '+'}
        tone={day ? undefined : 'neutral'}
      />
      <View style={styles.bar}>
        <StackedBar
          height={4}
          segments={
            day ? HOUR_KINDS.map((kind) => ({ tone: kind, value: day[`${kind}Hours`] })) : []
          }
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  bar: { width: '72%', maxWidth: 40, marginTop: spacing.xs - 1 },
});
