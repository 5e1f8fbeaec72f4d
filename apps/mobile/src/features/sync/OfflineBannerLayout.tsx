import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useSyncStore } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

/** Shows the offline banner above `children`. The banner then takes over the top inset. */
export function OfflineBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useLocale();
  const backgroundColor = useTheme().tones.warning.tint;
  const insets = useSafeAreaInsets();
  const isOffline = useSyncStore(({ failure }) => failure?.kind === 'offline');
  useAnnouncement(isOffline ? t('sync.offlineBanner') : null);
  const contentInsets = useMemo(
    () => (isOffline ? { ...insets, top: 0 } : insets),
    [insets, isOffline],
  );
  return (
    <Column flex>
      {isOffline && (
        <Row
          role="status"
          justify="center"
          style={{ backgroundColor, padding: spacing.sm, paddingTop: insets.top + spacing.sm }}
        >
          <Icon name="cloud-offline-outline" tone="warning" size={17} />
          <Text variant="caption" weight="semibold" tone="warning" isCompact>
            {t('sync.offlineBanner')}
          </Text>
        </Row>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}
