import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../locales/LocaleContext';
import { useTheme } from '../../theme/ThemeContext';

/** A row that shows a spinner while its file is written or read. */
export function FileActionRow({
  isBusy,
  ...props
}: Omit<ComponentProps<typeof ListRow>, 'accessory'> & { isBusy: boolean }): ReactElement {
  const { t } = useLocale();
  const color = useTheme().tones.neutral.text;
  return (
    <ListRow
      {...props}
      accessory={isBusy && <ActivityIndicator color={color} aria-label={t('common.loading')} />}
    />
  );
}
