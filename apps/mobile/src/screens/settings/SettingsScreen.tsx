import { formatRate } from '@kilowage/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import {
  describeDeductions,
  describeRates,
  describeSchedule,
} from '../../features/profile/describeProfile';
import { useSignOut } from '../../features/sync/useSignOut';
import { useAccount, useAppStores, useProfile } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import { joinDetails } from '../../locales/units';
import { useRootNavigation } from '../../navigation/routes';
import { SyncStatusRow } from './SyncStatusRow';

export function SettingsScreen(): ReactElement {
  const locale = useLocale();
  const { t, language } = locale;
  const { navigate } = useRootNavigation();
  const { email } = useAccount();
  const profile = useProfile();
  const { appearance } = useStore(useAppStores().preferenceStore);
  const { requestSignOut, isSyncing, signOutDialog } = useSignOut();
  const mileageSummary = profile.mileageRate
    ? t('mileage.summary', { rate: formatRate(profile.mileageRate) })
    : t('common.notSet');
  return (
    <Screen
      header={
        <Header
          leading={<Icon name="settings" tone="goal" size={26} />}
          title={t('tabs.Settings')}
        />
      }
    >
      <SectionLabel label={t('sync.profileRow')} />
      <ListCard tone="accent">
        <ListRow
          icon="cash"
          title={t('rates.title')}
          subtitle={describeRates(t, profile)}
          onPress={() => navigate('Rates')}
        />
        <ListRow
          icon="pie-chart"
          tone="ot2"
          title={t('pay.deductions')}
          subtitle={describeDeductions(t, profile)}
          onPress={() => navigate('Deductions')}
        />
        <ListRow
          icon="calendar"
          tone="goal"
          title={t('schedule.title')}
          subtitle={describeSchedule(locale, profile)}
          onPress={() => navigate('Schedule')}
        />
        <ListRow
          icon="car"
          tone="extras"
          title={t('mileage.rate')}
          subtitle={mileageSummary}
          onPress={() => navigate('MileageRate')}
        />
      </ListCard>
      <ListCard>
        <SyncStatusRow />
        <ListRow
          icon="folder"
          tone="warning"
          title={t('settings.records')}
          subtitle={t('settings.recordsHint')}
          onPress={() => navigate('Records')}
        />
        <ListRow
          icon="contrast"
          tone="goal"
          title={t('appearance.title')}
          subtitle={joinDetails([
            t(`appearance.themes.${appearance}`),
            t(`appearance.languages.${language}`),
          ])}
          onPress={() => navigate('Appearance')}
        />
        <ListRow
          icon="information-circle"
          tone="neutral"
          title={t('about.title')}
          subtitle={t('about.hint')}
          onPress={() => navigate('About')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="person"
          title={t('account.title')}
          subtitle={email}
          onPress={() => navigate('Account')}
        />
        <ListRow
          icon="log-out"
          title={t('account.signOut')}
          subtitle={isSyncing ? t('account.signOutSyncing') : undefined}
          onPress={requestSignOut}
        />
        <ListRow
          icon="trash"
          tone="danger"
          titleTone="danger"
          title={t('account.delete')}
          onPress={() => navigate('DeleteAccount')}
        />
      </ListCard>
      {signOutDialog}
    </Screen>
  );
}
