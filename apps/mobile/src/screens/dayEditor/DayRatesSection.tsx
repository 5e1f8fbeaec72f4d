import {
  calculateDayGross,
  createRateSnapshot,
  formatCurrency,
  getTotalHours,
  isSnapshotOutdated,
} from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { SplitRow } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import { formatHours } from '../../locales/units';
import { spacing } from '../../theme/tokens';
import { useDraftDay, type DayForm } from './dayForm';
import { DayRatesSheet } from './DayRatesSheet';

/** The hours total, "Rates for this day", and the offer to return to current rates. */
export function DayRatesSection({ control }: Pick<DayForm, 'control'>): ReactElement {
  const { t } = useLocale();
  const profile = useProfile();
  const day = useDraftDay(control);
  const { onChange: setSnapshot } = useController({ control, name: 'rateSnapshot' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { rateSnapshot } = day;
  const currentSnapshot = createRateSnapshot(profile, rateSnapshot);
  const noticeKind = rateSnapshot.hasRateOverride ? 'override' : 'outdated';
  return (
    <>
      <SplitRow style={{ marginVertical: -spacing.sm, paddingLeft: spacing.xs }}>
        <Text tone="neutral">
          {t('dayEditor.totalHours', { hours: formatHours(getTotalHours(day)) })}
        </Text>
        <Button
          variant="link"
          label={t('dayEditor.dayRates')}
          onPress={() => setIsSheetOpen(true)}
        />
      </SplitRow>
      {(rateSnapshot.hasRateOverride || isSnapshotOutdated(profile, rateSnapshot)) && (
        <Notice
          icon="cash"
          tone="goal"
          title={t(`dayEditor.${noticeKind}.title`)}
          message={t('dayEditor.grossChange', {
            before: formatCurrency(calculateDayGross(day)),
            after: formatCurrency(calculateDayGross({ ...day, rateSnapshot: currentSnapshot })),
          })}
          action={{
            label: t(`dayEditor.${noticeKind}.action`),
            onPress: () => setSnapshot(currentSnapshot),
          }}
        />
      )}
      {isSheetOpen && (
        <DayRatesSheet
          snapshot={rateSnapshot}
          onChange={setSnapshot}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
