import { EXTRA_TYPES, type ExtraType } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { EXTRA_ICONS } from './extraIcons';

export function ExtraTypePicker({
  value,
  onChange,
}: {
  value: ExtraType;
  onChange(type: ExtraType): void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <Row role="radiogroup" aria-label={t('extras.type')} align="stretch">
      {EXTRA_TYPES.map((type) => {
        const isSelected = type === value;
        const tone = isSelected ? 'extras' : 'neutral';
        return (
          <Card
            key={type}
            role="radio"
            aria-label={t(`extraTypes.${type}`)}
            aria-checked={isSelected}
            tone={isSelected ? tone : undefined}
            padding="md"
            gap="xs"
            onPress={() => !isSelected && onChange(type)}
            style={{ flex: 1, alignItems: 'center', paddingHorizontal: 0, borderWidth: 1.5 }}
          >
            <Icon
              name={isSelected ? EXTRA_ICONS[type] : `${EXTRA_ICONS[type]}-outline`}
              tone={tone}
              size={26}
            />
            <Text variant="small" weight="semibold" tone={tone} align="center" isCompact>
              {t(`extraTypes.${type}`)}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}
