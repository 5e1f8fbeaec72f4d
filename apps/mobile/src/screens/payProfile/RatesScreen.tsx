import type { HourlyRates, Rates } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { FormScreen } from '../../features/forms/FormScreen';
import { RatesFields } from '../../features/profile/RatesFields';
import { useRatesForm } from '../../features/profile/ratesForm';
import { useProfile } from '../../hooks/storeContexts';
import { useFormSave } from '../../hooks/useFormSave';
import { useProfileFormCommit } from '../../hooks/useProfileFormCommit';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';
import { planProfileUpdate, planRateChange } from '../../services/records/profileEdits';
import { BackdatedRaiseSheet } from './BackdatedRaiseSheet';

/** The mileage rate has its own screen. */
function omitMileageRate({ mileageRate, ...hourlyRates }: Rates): HourlyRates {
  return hourlyRates;
}

export function RatesScreen({ navigation }: ScreenProps<'Rates'>): ReactElement {
  const { t } = useLocale();
  const profile = useProfile();
  const commitForm = useProfileFormCommit();
  const form = useRatesForm(profile);
  const formSave = useFormSave(form, (rates) =>
    commitForm(
      planProfileUpdate((storedProfile) => ({ ...storedProfile, ...omitMileageRate(rates) })),
    ),
  );
  const [backdatedRates, setBackdatedRates] = useState<HourlyRates | null>(null);
  const openRaiseSheet = form.handleSubmit((rates) => setBackdatedRates(omitMileageRate(rates)));
  const rateSetNames = profile.rateSets?.map(({ name }) => name).join(', ');
  return (
    <FormScreen title={t('rates.title')} {...formSave}>
      <RatesFields form={form} />
      <Caption align="center">{t('rates.snapshotHint')}</Caption>
      <ListCard>
        <ListRow
          icon="time"
          tone="success"
          title={t('raise.title')}
          subtitle={t('raise.hint')}
          onPress={() => void openRaiseSheet()}
        />
        <ListRow
          icon="layers"
          tone="goal"
          title={t('rateSets.title')}
          subtitle={rateSetNames || t('rateSets.hint')}
          onPress={() => navigation.navigate('RateSets')}
        />
      </ListCard>
      {backdatedRates && (
        <BackdatedRaiseSheet
          rates={backdatedRates}
          applyRaise={(startDate) => commitForm(planRateChange(backdatedRates, startDate))}
          onApplied={formSave.guard.leaveScreen}
          onClose={() => setBackdatedRates(null)}
        />
      )}
    </FormScreen>
  );
}
