import type { ReactElement } from 'react';
import { Figure } from './Figure';
import { Column } from './Layout';
import { Text } from './Text';

interface StatisticProps {
  label: string;
  value: string;
  /** This column's share of its row. */
  widthRatio?: number;
  /** False inside a button, whose TalkBack label is built only from unfocusable children. */
  isFocusable?: boolean;
}

export function Statistic({
  label,
  value,
  widthRatio = 1,
  isFocusable = true,
}: StatisticProps): ReactElement {
  return (
    <Column
      accessible={isFocusable}
      justify="space-between"
      style={{ flex: widthRatio, alignSelf: 'stretch' }}
    >
      <Text variant="small" tone="neutral">
        {label}
      </Text>
      <Figure variant="heading" value={value} />
    </Column>
  );
}
