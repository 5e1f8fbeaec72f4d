import { formatCurrency, getYear, type PeriodSummary, type YearSummary } from '@kilowage/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Column, Row, SplitRow } from '../../components/Layout';
import { LegendLabel } from '../../components/LegendLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../locales/LocaleContext';
import { AverageLine, CHART_SERIES, ChartBars } from './ChartBars';
import {
  calculateAxisMaximum,
  formatAxisLabel,
  MAX_SLOT_WIDTH,
  MIN_SLOT_WIDTH,
  PLOT_HEIGHT,
} from './chartGeometry';

const DATE_LABEL_WIDTH = 64;
const LABEL_HEIGHT = 20;

export function GrossChart({
  periods,
  averageGross,
}: Pick<YearSummary, 'periods' | 'averageGross'>): ReactElement {
  const { t, formatDate, formatRange } = useLocale();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [selectedStart, setSelectedStart] = useState<string | null>(null);
  const selectedIndex = periods.findIndex(({ period }) => period.start === selectedStart);
  const selectedPeriod = periods[selectedIndex];
  const axisMaximum = calculateAxisMaximum(
    Math.max(...periods.map(({ yearEstimate }) => yearEstimate.gross.toNumber())),
  );
  const visibleBarCount = Math.max(
    1,
    Math.min(periods.length, Math.floor(viewportWidth / MIN_SLOT_WIDTH)),
  );
  const slotWidth = Math.max(
    MIN_SLOT_WIDTH,
    Math.min(MAX_SLOT_WIDTH, viewportWidth / visibleBarCount),
  );
  const width = Math.max(viewportWidth, slotWidth * periods.length);
  const labelInterval = Math.ceil(DATE_LABEL_WIDTH / slotWidth);
  const describeBar = ({ period, yearEstimate }: PeriodSummary): string =>
    t('history.barLabel', {
      period: formatRange(period, getYear(period.end)),
      amount: formatCurrency(yearEstimate.gross),
    });

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: width - viewportWidth, animated: false });
  }, [width, viewportWidth]);

  function renderDateLabel({ period }: PeriodSummary, index: number): ReactElement | null {
    if ((periods.length - 1 - index) % labelInterval !== 0) return null;
    const centeredLeft = (index + 0.5) * slotWidth - DATE_LABEL_WIDTH / 2;
    const left = Math.min(centeredLeft, width - DATE_LABEL_WIDTH);
    return (
      <Caption
        key={period.start}
        variant="small"
        isCompact
        align={left < centeredLeft ? 'right' : 'center'}
        style={[styles.dateLabel, { left: Math.max(left, 0) }]}
      >
        {formatDate(period.start, 'monthDay')}
      </Caption>
    );
  }

  return (
    <Card gap="md" testID="gross-chart">
      <Column>
        <SplitRow>
          <Text role="heading" aria-level={2} variant="heading">
            {t('history.chartTitle')}
          </Text>
          <Text variant="caption" weight="semibold">
            {t('history.average', { amount: formatCurrency(averageGross) })}
          </Text>
        </SplitRow>
        {selectedPeriod ? (
          <Caption tone="accent" weight="semibold">
            {describeBar(selectedPeriod)}
          </Caption>
        ) : (
          <Caption>{t('history.chartHint')}</Caption>
        )}
      </Column>
      <Row align="flex-start" style={styles.plot}>
        <Column aria-hidden justify="space-between" align="flex-end" style={styles.valueAxis}>
          {[axisMaximum, axisMaximum / 2, 0].map((value) => (
            <Caption key={value} variant="small" isCompact>
              {formatAxisLabel(value)}
            </Caption>
          ))}
        </Column>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) =>
            setViewportWidth(nativeEvent.layout.width || viewportWidth)
          }
        >
          <View style={{ width, height: PLOT_HEIGHT + LABEL_HEIGHT }}>
            <View aria-hidden>
              <ChartBars
                periods={periods}
                width={width}
                slotWidth={slotWidth}
                axisMaximum={axisMaximum}
                average={averageGross.toNumber()}
                selectedIndex={selectedIndex}
              />
              {periods.map(renderDateLabel)}
            </View>
            <View style={styles.touchTargets}>
              {periods.map((summary, index) => (
                <Touchable
                  key={summary.period.start}
                  aria-label={describeBar(summary)}
                  style={{ width: slotWidth }}
                  onPress={() =>
                    setSelectedStart(index === selectedIndex ? null : summary.period.start)
                  }
                />
              ))}
            </View>
          </View>
        </ScrollView>
      </Row>
      <Row wrap justify="center" style={styles.legend}>
        {CHART_SERIES.map((series) => (
          <LegendLabel
            key={series}
            tone={series}
            label={t(series === 'extras' ? 'history.extras' : `hourKinds.${series}`)}
          />
        ))}
        <Row gap="xs">
          <Svg aria-hidden width={11} height={2}>
            <AverageLine width={11} y={1} />
          </Svg>
          <Text variant="caption">{t('history.averageLegend')}</Text>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: 6 },
  valueAxis: { height: PLOT_HEIGHT + 16, marginTop: -8 },
  dateLabel: { position: 'absolute', top: PLOT_HEIGHT + 2, width: DATE_LABEL_WIDTH },
  touchTargets: { position: 'absolute', inset: 0, flexDirection: 'row' },
  legend: { columnGap: 10, rowGap: 2 },
});
