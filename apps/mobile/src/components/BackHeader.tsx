import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLocale } from '../locales/LocaleContext';
import { Header, type HeaderProps } from './Header';
import { IconButton } from './IconButton';

interface BackHeaderProps extends Omit<HeaderProps, 'leading'> {
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
}

export function BackHeader({ isModal, ...props }: BackHeaderProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={isModal ? 'close' : 'chevron-back'}
      label={t(isModal ? 'common.close' : 'common.back')}
      tone="neutral"
      onPress={() => navigation.isFocused() && navigation.goBack()}
    />
  );
  return <Header {...props} leading={backButton} />;
}
