import { calculateDayGross, formatCurrency, getTotalHours, type DayLog } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Card, type CardProps } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { formatHours, joinDetails } from '../../locales/units';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { describeDay, describeExtras, listHourLabels } from './describeDay';

interface DayRowProps extends Pick<
  CardProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  day: DayLog;
}

export function DayRow({ day, ...cardProps }: DayRowProps): ReactElement {
  const { t, formatDate } = useLocale();
  const { track } = useTheme();
  const { hasRateOverride, rateSetName } = day.rateSnapshot;
  const ratesLabel = hasRateOverride ? t('log.ownRates') : rateSetName;
  const details = joinDetails([describeExtras(t, day.extras), day.note]);
  return (
    <Card
      {...cardProps}
      padding="md"
      testID="day-row"
      aria-label={joinDetails([formatDate(day.date, 'day'), ratesLabel, describeDay(t, day)])}
    >
      <Row gap="md">
        <Column
          align="center"
          style={{
            width: 46,
            paddingVertical: spacing.xs + 1,
            borderRadius: radius.control,
            backgroundColor: track,
          }}
        >
          <Text variant="small" tone="neutral" isCompact>
            {formatDate(day.date, 'weekdayShort')}
          </Text>
          <Text variant="heading" weight="bold" isCompact>
            {formatDate(day.date, 'dayOfMonth')}
          </Text>
        </Column>
        <Column flex gap="xs">
          <Row align="flex-start">
            <Row flex wrap gap="xs">
              {listHourLabels(t, day).map(({ kind, label }) => (
                <Tag key={kind} tone={kind} label={label} />
              ))}
            </Row>
            <Text variant="heading" isTabular isCompact>
              {formatCurrency(calculateDayGross(day))}
            </Text>
          </Row>
          <Row>
            {ratesLabel ? (
              <Column style={{ maxWidth: '50%' }}>
                <Tag tone="goal" label={ratesLabel} />
              </Column>
            ) : null}
            <Caption flex numberOfLines={1}>
              {details}
            </Caption>
            <Caption isTabular>{formatHours(getTotalHours(day))}</Caption>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
