import { HOUR_KINDS, type PayEstimate, type PeriodSummary } from '@kilowage/core';
import type { ReactElement } from 'react';
import { G, Line, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';
import { PLOT_HEIGHT } from './chartGeometry';

export const CHART_SERIES = [...HOUR_KINDS, 'extras'] as const;

const BAR_WIDTH_RATIO = 0.7;
const SEGMENT_GAP = 1;

interface BarSegment {
  series: (typeof CHART_SERIES)[number];
  y: number;
  height: number;
}

function stackSegments(estimate: PayEstimate, pixelsPerDollar: number): BarSegment[] {
  const segments: BarSegment[] = [];
  let y = PLOT_HEIGHT;
  for (const series of CHART_SERIES) {
    const height =
      (series === 'extras' ? estimate.extrasPay : estimate.payByKind[series]).toNumber() *
      pixelsPerDollar;
    y -= height;
    if (height > 0) segments.push({ series, y, height: Math.max(height - SEGMENT_GAP, 1) });
  }
  return segments;
}

export function AverageLine({ width, y }: { width: number; y: number }): ReactElement {
  const { text } = useTheme();
  return (
    <Line
      x1={0}
      x2={width}
      y1={y}
      y2={y}
      stroke={text}
      strokeOpacity={0.7}
      strokeWidth={1.5}
      strokeDasharray={[4, 3]}
    />
  );
}

interface ChartBarsProps {
  periods: readonly PeriodSummary[];
  width: number;
  slotWidth: number;
  axisMaximum: number;
  average: number;
  /** -1 when no bar is selected. */
  selectedIndex: number;
}

export function ChartBars({
  periods,
  width,
  slotWidth,
  axisMaximum,
  average,
  selectedIndex,
}: ChartBarsProps): ReactElement {
  const { tones, border } = useTheme();
  const pixelsPerDollar = PLOT_HEIGHT / axisMaximum;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const averageY = PLOT_HEIGHT - average * pixelsPerDollar;
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {[0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5].map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={border} />
      ))}
      {periods.map(({ period, yearEstimate }, index) => (
        <G key={period.start} opacity={selectedIndex === -1 || selectedIndex === index ? 1 : 0.35}>
          {stackSegments(yearEstimate, pixelsPerDollar).map(({ series, y, height }) => (
            <Rect
              key={series}
              x={index * slotWidth + (slotWidth - barWidth) / 2}
              y={y}
              width={barWidth}
              height={height}
              rx={3}
              fill={tones[series].fill}
            />
          ))}
        </G>
      ))}
      <AverageLine width={width} y={averageY} />
    </Svg>
  );
}
