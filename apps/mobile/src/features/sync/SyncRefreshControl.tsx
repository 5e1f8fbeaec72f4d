import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAccount } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../theme/ThemeContext';

/** Pull-to-refresh. On Android, ScrollView passes its content and style in through `props`. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const { runAction, isPending } = useAsyncAction(useAccount().syncNow);
  const color = useTheme().tones.accent.fill;
  return (
    <RefreshControl
      {...props}
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={color}
      colors={[color]}
    />
  );
}
