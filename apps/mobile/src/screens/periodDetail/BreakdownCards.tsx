import {
  createBreakdown,
  formatCurrency,
  roundToCents,
  type BreakdownLine,
  type PayEstimate,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { describeBreakdownLine } from '../../locales/describeBreakdownLine';
import { useLocale } from '../../locales/LocaleContext';
import type { Tone } from '../../theme/palette';

interface AmountRowProps {
  label: string;
  detail?: string;
  amount: string;
  tone?: Tone;
  isTotal?: boolean;
}

function AmountRow({ label, detail, amount, tone, isTotal }: AmountRowProps): ReactElement {
  return (
    <Row accessible testID="breakdown-line" style={{ paddingVertical: 10 }}>
      <Row flex wrap align="baseline" style={{ columnGap: 6, rowGap: 0 }}>
        <Text
          variant={tone || isTotal ? 'label' : 'body'}
          tone={tone}
          weight={isTotal ? 'bold' : undefined}
        >
          {label}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Row>
      <Text variant="label" weight={isTotal ? 'bold' : undefined} isTabular isCompact>
        {amount}
      </Text>
    </Row>
  );
}

function getLineTone(line: BreakdownLine): Tone | undefined {
  if (line.category === 'hours') return line.kind;
  return line.category === 'extra' ? 'extras' : undefined;
}

/** An estimate laid out like a pay stub. */
export function BreakdownCards({ estimate }: { estimate: PayEstimate }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      {createBreakdown(estimate).map(({ totalKey, lines, total }) => (
        <ListCard key={totalKey}>
          {lines.map((line) => {
            const sign = totalKey === 'takeHome' && roundToCents(line.amount).gt(0) ? '+' : '';
            return (
              <AmountRow
                key={line.key}
                {...describeBreakdownLine(t, line)}
                tone={getLineTone(line)}
                amount={`${sign}${formatCurrency(line.amount)}`}
              />
            );
          })}
          <AmountRow isTotal label={t(`breakdown.${totalKey}`)} amount={formatCurrency(total)} />
        </ListCard>
      ))}
    </>
  );
}
