import { applyRateSet, formatRate, MAX_RATE_SETS, type RateSet } from '@kilowage/core';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { MessageCard } from '../../components/MessageCard';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { describeRates } from '../../features/profile/describeProfile';
import { useProfile } from '../../hooks/storeContexts';
import { useListEditor } from '../../hooks/useListEditor';
import { useProfileUpdate } from '../../hooks/useProfileUpdate';
import { describeValidationError } from '../../locales/describeValidationError';
import { useLocale } from '../../locales/LocaleContext';
import { formatPercent, joinDetails } from '../../locales/units';
import { RateSetSheet } from './RateSetSheet';

function describePremium({ mode, value }: RateSet): string | null {
  if (mode === 'fixedRate') return null;
  return `+${mode === 'addPercent' ? formatPercent(value) : formatRate(value)}`;
}

export function RateSetsScreen(): ReactElement {
  const { t } = useLocale();
  const profile = useProfile();
  const updateProfile = useProfileUpdate();
  const { rateSets = [] } = profile;
  const isFull = rateSets.length >= MAX_RATE_SETS;
  const { editor, openEditor } = useListEditor<RateSet>((getUpdatedItems) =>
    updateProfile((storedProfile) => ({
      ...storedProfile,
      rateSets: getUpdatedItems(storedProfile.rateSets ?? []),
    })),
  );
  return (
    <Screen
      header={<BackHeader title={t('rateSets.title')} />}
      footer={
        <Button
          icon="add"
          label={t('rateSets.add')}
          isDisabled={isFull}
          onPress={() => openEditor(null)}
        />
      }
    >
      {rateSets.length === 0 ? (
        <MessageCard
          icon="layers"
          tone="goal"
          title={t('rateSets.emptyTitle')}
          message={t('rateSets.emptyMessage')}
        />
      ) : (
        <>
          <ListCard>
            {rateSets.map((rateSet) => (
              <ListRow
                key={rateSet.id}
                icon="layers"
                tone="goal"
                title={joinDetails([rateSet.name, describePremium(rateSet)])}
                subtitle={describeRates(t, applyRateSet(profile, rateSet))}
                onPress={() => openEditor(rateSet)}
              />
            ))}
          </ListCard>
          <Caption align="center">
            {isFull ? describeValidationError(t, 'too_many_rate_sets') : t('rateSets.footnote')}
          </Caption>
        </>
      )}
      {editor && <RateSetSheet {...editor} />}
    </Screen>
  );
}
