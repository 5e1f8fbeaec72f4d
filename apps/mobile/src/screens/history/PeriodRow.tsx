import { formatCurrency, type PeriodSummary } from '@kilowage/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/Caption';
import { Icon } from '../../components/Icon';
import { Column, Row, SplitRow } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { STUB_STATUS_TONES } from '../../features/payStubs/describeStub';
import { useLocale } from '../../locales/LocaleContext';
import { formatHours, joinDetails } from '../../locales/units';
import { useRootNavigation } from '../../navigation/routes';
import type { CheckedStub } from '../../services/records/recordQueries';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

interface PeriodRowProps {
  summary: PeriodSummary;
  year: number;
  stubs: readonly CheckedStub[];
  isFirst: boolean;
  isLast: boolean;
}

/** The rows of the virtualized list together look like one `ListCard`. */
export function PeriodRow({
  summary: { period, estimate, yearEstimate },
  year,
  stubs,
  isFirst,
  isLast,
}: PeriodRowProps): ReactElement {
  const { t, formatRange } = useLocale();
  const { navigate } = useRootNavigation();
  const { surface, border } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: surface, borderColor: border },
      ]}
    >
      <Touchable
        testID="period-row"
        onPress={() => navigate('PeriodDetail', { period })}
        style={[styles.row, !isFirst && { borderTopWidth: 1, borderColor: border }]}
      >
        <Column flex style={{ gap: 2 }}>
          <SplitRow>
            <Text variant="label">{formatRange(period, year)}</Text>
            <Text variant="label" isTabular>
              {formatCurrency(estimate.gross)}
            </Text>
          </SplitRow>
          <SplitRow>
            <Caption>
              {joinDetails([
                formatHours(estimate.totalHours),
                t('common.dayCount', { count: estimate.dayCount }),
              ])}
            </Caption>
            <Row wrap gap="xs" style={{ flexShrink: 1 }}>
              {yearEstimate !== estimate && (
                <Caption>
                  {t('history.yearPart', { amount: formatCurrency(yearEstimate.gross), year })}
                </Caption>
              )}
              {stubs.map(({ period: stubPeriod, comparison: { status, difference } }) => (
                <Tag
                  key={`${stubPeriod.start}/${stubPeriod.end}`}
                  tone={STUB_STATUS_TONES[status]}
                  label={
                    status === 'matches'
                      ? t('history.stubMatches')
                      : t(`payStub.difference.${status}`, {
                          amount: formatCurrency(difference.abs()),
                        })
                  }
                />
              ))}
            </Row>
          </SplitRow>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
