import type { CalendarDate } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../locales/LocaleContext';
import { joinDetails } from '../../locales/units';
import { fixedColors } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

interface RepeatDateCellProps {
  date: CalendarDate;
  isSelected: boolean;
  isLogged: boolean;
  isDisabled: boolean;
  onToggle(date: CalendarDate): void;
}

export function RepeatDateCell({
  date,
  isSelected,
  isLogged,
  isDisabled,
  onToggle,
}: RepeatDateCellProps): ReactElement {
  const { t, formatDate } = useLocale();
  const theme = useTheme();
  const color = isSelected ? fixedColors.onFill : theme.text;
  const selectionIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinDetails([formatDate(date, 'day'), isLogged && t('repeat.logged')])}
      disabled={isDisabled}
      onPress={() => onToggle(date)}
      style={{
        alignItems: 'center',
        margin: 2,
        paddingVertical: spacing.sm,
        borderRadius: radius.control,
        backgroundColor: isSelected ? fixedColors.primary : theme.track,
      }}
    >
      <Text variant="small" color={color} isCompact>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="heading" color={color} isCompact>
        {formatDate(date, 'dayOfMonth')}
      </Text>
      <Icon name={isLogged ? 'lock-closed' : selectionIcon} color={color} size={16} />
    </Touchable>
  );
}
