import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { ErrorText } from '../../components/ErrorText';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import type { ConflictNotice } from '../../services/database/conflictRepository';
import { spacing } from '../../theme/tokens';
import { describeRowData, describeRowKey } from './describeRow';

export function ConflictCard({ conflict }: { conflict: ConflictNotice }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const account = useAccount();
  const { runAction, errorMessage } = useAsyncAction(
    (method: 'restoreConflict' | 'dismissConflict') => account[method](conflict),
  );
  const versions = [
    { label: t('sync.keptVersion'), data: conflict.currentData },
    { label: t(`sync.replacedVersion.${conflict.origin}`), data: conflict.data },
  ];
  return (
    <Notice
      icon="git-compare"
      tone="warning"
      title={t('sync.conflictTitle', { name: describeRowKey(locale, conflict) })}
      message={t('sync.conflictMessage')}
      action={{ label: t('sync.restoreVersion'), onPress: () => runAction('restoreConflict') }}
      secondaryAction={{
        label: t('sync.keepVersion'),
        onPress: () => runAction('dismissConflict'),
      }}
    >
      {versions.map(({ label, data }) => (
        <Column key={label} style={{ marginBottom: spacing.xs }}>
          <Caption weight="semibold">{label}</Caption>
          <Text numberOfLines={4}>{describeRowData(locale, conflict, data)}</Text>
        </Column>
      ))}
      <ErrorText message={errorMessage} />
    </Notice>
  );
}
