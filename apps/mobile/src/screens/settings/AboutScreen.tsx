import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { BackHeader } from '../../components/BackHeader';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';

const SECTIONS = [
  { name: 'estimates', icon: 'calculator', tone: 'success' },
  { name: 'limits', icon: 'alert-circle', tone: 'warning' },
  { name: 'storage', icon: 'server', tone: 'accent' },
  { name: 'privacy', icon: 'lock-closed', tone: 'goal' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen header={<BackHeader title={t('about.title')} />}>
      <Column align="center" gap="xs">
        <Logo size={72} />
        <Text variant="figure">{t('common.appName')}</Text>
        <Caption>{t('about.version', { version })}</Caption>
      </Column>
      {SECTIONS.map(({ name, icon, tone }) => (
        <Card key={name} gap="sm">
          <Row gap="md">
            <IconBadge icon={icon} tone={tone} size={36} />
            <Text role="heading" aria-level={2} variant="heading">
              {t(`about.${name}.title`)}
            </Text>
          </Row>
          <Text tone="neutral">{t(`about.${name}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
