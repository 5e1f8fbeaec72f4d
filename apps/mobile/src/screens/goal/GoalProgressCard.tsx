import {
  calculateGoalProgress,
  calculateRequiredOvertime,
  estimateAddedTakeHome,
  formatCurrency,
  getDeductionSettings,
  hasRegularRate,
  type Goal,
  type GoalProgress,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { describeGoalFraction, describeGoalResult } from '../../features/goals/describeGoal';
import { useProfile } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import { formatPercent } from '../../locales/units';
import type { PeriodRecords } from '../../services/records/recordQueries';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

interface GoalProgressCardProps {
  /** Undefined while the target is empty or invalid. */
  goal: Pick<Goal, 'type' | 'target'> | undefined;
  records: PeriodRecords;
}

export function GoalProgressCard({
  goal,
  records: { period, days, estimate },
}: GoalProgressCardProps): ReactElement {
  const { t } = useLocale();
  const profile = useProfile();
  const padding = useIsNarrowWindow() ? 'md' : 'xl';
  const progress = goal && calculateGoalProgress(goal, estimate);

  function explainRemainder({ type, remaining }: GoalProgress): string {
    if (remaining.eq(0)) return t('goal.reachedHint');
    if (!hasRegularRate(profile)) return '';
    if (type === 'gross') {
      const count = calculateRequiredOvertime(remaining, profile);
      return count === null ? '' : t('goal.requiredOvertime', { count });
    }
    const addedTakeHome = estimateAddedTakeHome(
      days,
      getDeductionSettings(profile, period),
      profile,
      remaining.toNumber(),
    );
    return t('goal.addedTakeHome', { amount: formatCurrency(addedTakeHome) });
  }

  return (
    <Card tone="goal" padding={padding} gap="sm" testID="goal-progress">
      <ProgressRing percent={progress?.percent ?? 0}>
        <Figure variant="hero" align="center" value={formatPercent(progress?.percent ?? 0)} />
        {progress && (
          <Caption align="center" isCompact>
            {describeGoalFraction(t, progress)}
          </Caption>
        )}
      </ProgressRing>
      <Text variant="figure" align="center">
        {progress ? describeGoalResult(t, progress) : t('goal.emptyTitle')}
      </Text>
      <Text tone="neutral" align="center">
        {progress ? explainRemainder(progress) : t('goal.emptyHint')}
      </Text>
    </Card>
  );
}
