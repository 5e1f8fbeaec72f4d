import type { ReactElement } from 'react';
import { Figure } from './Figure';
import { Column } from './Layout';
import { Text } from './Text';

interface StatisticProps {
  label: string;
  value: string;
  /** This column's share of its row. */
  widthRatio?: number;
}

export function Statistic({ label, value, widthRatio = 1 }: StatisticProps): ReactElement {
  return (
    <Column accessible justify="space-between" style={{ flex: widthRatio, alignSelf: 'stretch' }}>
      <Text variant="small" tone="neutral">
        {label}
      </Text>
      <Figure variant="heading" value={value} />
    </Column>
  );
}
