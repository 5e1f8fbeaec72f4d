import {
  createPositiveInputSchema,
  formatDecimal,
  GOAL_TARGET_KINDS,
  GOAL_TYPES,
  type Goal,
  type GoalType,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Caption } from '../../components/Caption';
import { ChipGroup } from '../../components/ChipGroup';
import { FormNumberField } from '../../components/form/FormTextField';
import { formatMoneyInput } from '../../components/form/inputText';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ActionButton } from '../../features/forms/ActionButton';
import { FormScreen } from '../../features/forms/FormScreen';
import { useAccount } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../locales/LocaleContext';
import { formatHours } from '../../locales/units';
import type { PeriodRecords } from '../../services/records/recordQueries';
import { createGoalEdit, createTombstone } from '../../services/records/rowEdits';
import { GoalProgressCard } from './GoalProgressCard';

// Each type keeps its own text, so that switching between them loses nothing.
const goalFormSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('otHours'),
      otHours: createPositiveInputSchema(GOAL_TARGET_KINDS.otHours),
      gross: z.string(),
    }),
    z.object({
      type: z.literal('gross'),
      otHours: z.string(),
      gross: createPositiveInputSchema(GOAL_TARGET_KINDS.gross),
    }),
  ])
  .transform((values) => ({ type: values.type, target: values[values.type] }));

const PRESETS: Readonly<Record<GoalType, { value: string; label: string }[]>> = {
  otHours: ['8', '10', '16', '20', '40'].map((value) => ({ value, label: formatHours(value) })),
  gross: ['2000', '3000', '5000', '8000'].map((value) => ({
    value,
    label: `$${formatDecimal(value)}`,
  })),
};

export function GoalForm({
  records,
  latestGoal,
}: {
  records: PeriodRecords;
  latestGoal: Goal | null;
}): ReactElement {
  const { t } = useLocale();
  const { formatPeriod } = useDateLabels();
  const { commitEdits } = useAccount();
  const { period, goal } = records;
  const { type: initialType = 'otHours', target: initialTarget = '' } = goal ?? latestGoal ?? {};
  const form = useSchemaForm(goalFormSchema, {
    type: initialType,
    otHours: '',
    gross: '',
    [initialType]: initialType === 'gross' ? formatMoneyInput(initialTarget) : initialTarget,
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const guard = useLeaveGuard(isDirty);
  const values = useWatch({ control });
  const { type = initialType } = values;
  const draftGoal = goalFormSchema.safeParse(values).data;

  const saveAction = useAsyncAction(
    form.handleSubmit(async (fields) => {
      if (goal && !isDirty) return guard.leaveScreen();
      await commitEdits(({ generateUuid }) => [
        {
          ...createGoalEdit({
            id: generateUuid(),
            ...goal,
            ...fields,
            periodStart: period.start,
            periodEnd: period.end,
          }),
          expectedData: goal && createGoalEdit(goal).data,
        },
      ]);
      guard.leaveScreen();
    }),
  );
  const removeAction = useAsyncAction(async () => {
    await commitEdits(() => (goal ? [createTombstone(createGoalEdit(goal))] : []));
    guard.leaveScreen();
  });

  return (
    <FormScreen
      title={t('goal.title')}
      trailing={<Caption weight="semibold">{formatPeriod(period)}</Caption>}
      guard={guard}
      saveAction={saveAction}
    >
      <SegmentedControl
        label={t('goal.type')}
        options={GOAL_TYPES.map((value) => ({ value, label: t(`goal.types.${value}`) }))}
        value={type}
        onChange={(value) => form.setValue('type', value)}
      />
      <GoalProgressCard goal={draftGoal} records={records} />
      <FormNumberField
        key={type}
        control={control}
        name={type}
        label={t('goal.target')}
        prefix={type === 'gross' ? '$' : undefined}
        suffix={t(`goal.units.${type}`)}
      />
      <ChipGroup
        isPresetRow
        label={t('common.presets')}
        options={PRESETS[type]}
        value={draftGoal?.target ?? null}
        onChange={(value) =>
          form.setValue(type, value, { shouldDirty: true, shouldValidate: true })
        }
      />
      {goal && (
        <ActionButton action={removeAction} variant="link" tone="danger" label={t('goal.remove')} />
      )}
    </FormScreen>
  );
}
