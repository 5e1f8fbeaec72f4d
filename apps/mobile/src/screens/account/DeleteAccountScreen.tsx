import { useState, type ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { ActionButton } from '../../features/forms/ActionButton';
import { useSessionStore, useSyncStore } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useLocale();
  const isOffline = useSyncStore(({ failure }) => failure?.kind === 'offline');
  const deleteAction = useAsyncAction(useSessionStore(({ deleteAccount }) => deleteAccount));
  const [confirmation, setConfirmation] = useState('');
  return (
    <Screen
      header={<BackHeader title={t('account.delete')} />}
      footer={
        <ActionButton
          action={deleteAction}
          variant="destructive"
          label={t('account.deleteConfirm')}
          isDisabled={confirmation.trim() !== CONFIRMATION_WORD}
        />
      }
    >
      <MessageCard
        icon="trash"
        tone="danger"
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
      />
      <ErrorText message={isOffline ? t('account.deleteOffline') : null} />
      <TextField
        label={t('account.deletePrompt', { word: CONFIRMATION_WORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <Button
        variant="link"
        icon="download-outline"
        label={t('account.backUpFirst')}
        onPress={() => navigation.navigate('Records')}
      />
    </Screen>
  );
}
