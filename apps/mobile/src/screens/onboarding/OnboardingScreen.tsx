import { createDefaultProfile, type PayProfile } from '@kilowage/core';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ActionButton } from '../../features/forms/ActionButton';
import { DeductionFields } from '../../features/profile/DeductionFields';
import { useDeductionsForm } from '../../features/profile/deductionsForm';
import { DeductionTotalError } from '../../features/profile/DeductionTotalError';
import { RatesFields } from '../../features/profile/RatesFields';
import { useRatesForm } from '../../features/profile/ratesForm';
import { ScheduleFields, useScheduleForm } from '../../features/profile/ScheduleFields';
import { useSignOut } from '../../features/sync/useSignOut';
import { useAccount, useToday } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import { planProfileCreation } from '../../services/records/profileEdits';
import { spacing } from '../../theme/tokens';
import { StepIndicator } from './StepIndicator';

const STEPS = ['schedule', 'rates', 'deductions'] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useLocale();
  const { commitEdits } = useAccount();
  const { requestSignOut, signOutDialog } = useSignOut();
  const today = useToday();
  const defaultProfile = createDefaultProfile(today);
  const forms = {
    schedule: useScheduleForm(defaultProfile),
    rates: useRatesForm(defaultProfile),
    deductions: useDeductionsForm(defaultProfile),
  };
  // One entry for each finished step; a skipped step contributes no fields.
  const [stepResults, setStepResults] = useState<Partial<PayProfile>[]>([]);
  const stepIndex = stepResults.length;
  const step = STEPS[stepIndex] ?? 'deductions';
  const isLastStep = stepIndex === STEPS.length - 1;

  async function finishStep(fields: Partial<PayProfile>): Promise<void> {
    const results = [...stepResults, fields];
    if (!isLastStep) return setStepResults(results);
    const profile = results.reduce<PayProfile>(
      (merged, result) => ({ ...merged, ...result }),
      defaultProfile,
    );
    await commitEdits(planProfileCreation(profile, today));
  }

  const nextAction = useAsyncAction(forms[step].handleSubmit(finishStep));
  const skipAction = useAsyncAction(() => finishStep({}));

  useEffect(() => {
    if (Platform.OS !== 'android' || stepResults.length === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepResults(stepResults.slice(0, -1));
      return true;
    });
    return () => subscription.remove();
  }, [stepResults]);

  return (
    <Screen
      key={step}
      header={
        <Row>
          <Row flex>
            <IconButton
              icon="chevron-back"
              tone="neutral"
              label={t('common.back')}
              onPress={
                stepIndex > 0 ? () => setStepResults(stepResults.slice(0, -1)) : requestSignOut
              }
            />
          </Row>
          <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
          <Row flex justify="flex-end">
            <Button variant="link" label={t('onboarding.skip')} onPress={skipAction.runAction} />
          </Row>
        </Row>
      }
      footer={
        <>
          {step === 'deductions' && <DeductionTotalError control={forms.deductions.control} />}
          <ErrorText message={skipAction.errorMessage} />
          <ActionButton
            action={nextAction}
            label={t(isLastStep ? 'onboarding.finish' : 'onboarding.next')}
            trailingIcon={isLastStep ? 'checkmark' : 'arrow-forward'}
          />
        </>
      }
    >
      <Column gap="xs" style={{ padding: spacing.xs }}>
        <Caption weight="semibold" tone="goal">
          {t('onboarding.step', { step: stepIndex + 1, total: STEPS.length })}
        </Caption>
        <Text role="heading" aria-level={1} variant="display">
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text tone="neutral">{t(`onboarding.${step}.message`)}</Text>
      </Column>
      {step === 'schedule' && <ScheduleFields control={forms.schedule.control} />}
      {step === 'rates' && <RatesFields form={forms.rates} />}
      {step === 'deductions' && <DeductionFields form={forms.deductions} />}
      {signOutDialog}
    </Screen>
  );
}
