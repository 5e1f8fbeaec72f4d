import { createRateSnapshot, isRateSetDeleted, type RateSnapshot } from '@kilowage/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup } from '../../components/ChipGroup';
import { useProfile } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import type { DayForm } from './dayForm';

const MAIN_RATES_ID = 'main';

export function RateSetChips({
  control,
  savedSnapshot,
}: Pick<DayForm, 'control'> & { savedSnapshot?: RateSnapshot }): ReactElement | null {
  const { t } = useLocale();
  const profile = useProfile();
  const { value: snapshot, onChange } = useController({ control, name: 'rateSnapshot' }).field;
  const selectedId = snapshot.rateSetId ?? MAIN_RATES_ID;
  const options = (profile.rateSets ?? []).map(({ id, name }) => ({ value: id, label: name }));
  if (savedSnapshot?.rateSetId && isRateSetDeleted(profile, savedSnapshot)) {
    options.push({ value: savedSnapshot.rateSetId, label: savedSnapshot.rateSetName ?? '' });
  }
  if (options.length === 0) return null;

  function selectRateSet(rateSetId: string): void {
    if (rateSetId === selectedId) return;
    // Returning to a saved day's own set restores the rates that it was saved with.
    const rates =
      savedSnapshot && rateSetId === (savedSnapshot.rateSetId ?? MAIN_RATES_ID)
        ? savedSnapshot
        : createRateSnapshot(profile, { ...snapshot, rateSetId });
    onChange({ ...rates, mileageRate: snapshot.mileageRate });
  }

  return (
    <ChipGroup
      label={t('dayEditor.rateSet')}
      options={[{ value: MAIN_RATES_ID, label: t('dayEditor.mainRates') }, ...options]}
      value={selectedId}
      onChange={selectRateSet}
    />
  );
}
