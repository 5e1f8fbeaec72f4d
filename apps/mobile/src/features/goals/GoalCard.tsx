import { calculateGoalProgress, type Goal, type PayEstimate } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, SplitRow } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { formatPercent, joinDetails } from '../../locales/units';
import { describeGoalFraction, describeGoalResult } from './describeGoal';

interface GoalCardProps {
  goal: Goal;
  estimate: PayEstimate;
  hasEnded?: boolean;
  onPress?(): void;
}

export function GoalCard({ goal, estimate, hasEnded, onPress }: GoalCardProps): ReactElement {
  const { t } = useLocale();
  const progress = calculateGoalProgress(goal, estimate);
  const title = t(`goal.cardTitle.${goal.type}`);
  const percent = formatPercent(progress.percent);
  const fraction = describeGoalFraction(t, progress);
  const result = describeGoalResult(t, progress, hasEnded);
  return (
    <Card
      tone="goal"
      gap="sm"
      testID="goal-card"
      onPress={onPress}
      aria-label={onPress && joinDetails([title, percent, fraction, result])}
    >
      <Row>
        <Icon name="flag" tone="goal" size={18} />
        <Text flex variant="label" tone="goal">
          {title}
        </Text>
        <Text variant="label" isTabular>
          {percent}
        </Text>
      </Row>
      <ProgressBar percent={progress.percent} label={title} />
      <SplitRow>
        <Caption>{fraction}</Caption>
        <Text variant="caption" weight="semibold">
          {result}
        </Text>
      </SplitRow>
    </Card>
  );
}
