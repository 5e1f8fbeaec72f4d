import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/Caption';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { fixedColors } from '../../theme/palette';
import { spacing } from '../../theme/tokens';

interface AuthLayoutProps {
  title: string;
  children: ReactNode;
}

export function AuthLayout({ title, children }: AuthLayoutProps): ReactElement {
  const { t } = useLocale();
  return (
    <Screen
      backdrop={<LinearGradient colors={fixedColors.backdropGradient} style={styles.backdrop} />}
    >
      <Column justify="center" gap="md" style={styles.content}>
        <Column align="center" gap="xs" style={styles.brand}>
          <Logo size={88} />
          <Text role="heading" aria-level={1} variant="display" align="center" style={styles.title}>
            {title}
          </Text>
          <Text variant="heading" weight="regular" tone="neutral" align="center">
            {t('auth.tagline')}
          </Text>
        </Column>
        {children}
      </Column>
      <Row justify="center" gap="xs">
        <Icon name="lock-closed" size={14} />
        <Caption variant="small">{t('auth.privacy')}</Caption>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '55%' },
  content: { flexGrow: 1, padding: spacing.sm, paddingBottom: spacing.xl },
  brand: { marginVertical: spacing.lg },
  title: { marginTop: spacing.md },
});
