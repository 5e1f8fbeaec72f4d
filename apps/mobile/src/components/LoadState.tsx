import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLocale } from '../locales/LocaleContext';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { MessageCard } from './MessageCard';

export function Spinner(): ReactElement {
  const { t } = useLocale();
  const color = useTheme().tones.accent.fill;
  return (
    <ActivityIndicator
      size="large"
      color={color}
      // ActivityIndicator does not map `aria-label` to its native view.
      accessible
      accessibilityLabel={t('common.loading')}
      style={{ padding: spacing.xl }}
    />
  );
}

/** Stands in for content that is being read, or whose read failed. */
export function LoadState({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry(): void;
}): ReactElement {
  const { t } = useLocale();
  if (!hasFailed) return <Spinner />;
  return (
    <MessageCard
      icon="warning"
      tone="danger"
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </MessageCard>
  );
}
