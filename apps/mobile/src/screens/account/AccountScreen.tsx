import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useLocale();
  const { email } = useAccount();
  return (
    <Screen header={<BackHeader title={t('account.title')} />}>
      <ListCard tone="accent">
        <ListRow icon="person" title={email} subtitle={t('account.signedIn')} />
      </ListCard>
      <ListCard>
        <ListRow
          icon="lock-closed"
          tone="goal"
          title={t('account.changePassword')}
          subtitle={t('account.changePasswordHint')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="key"
          tone="warning"
          title={t('auth.recoveryCode')}
          subtitle={t('account.recoveryHint')}
          onPress={() => navigation.navigate('RecoveryCode')}
        />
      </ListCard>
    </Screen>
  );
}
