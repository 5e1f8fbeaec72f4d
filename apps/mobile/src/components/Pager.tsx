import type { ReactElement } from 'react';
import { radius, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Caption } from './Caption';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PagerProps<Value> {
  title: string;
  subtitle?: string;
  /** A null `value` disables the arrow. */
  previous: { label: string; value: Value | null };
  next: { label: string; value: Value | null };
  onChange(value: Value): void;
  onPressTitle?(): void;
}

const titleStyle = { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' } as const;

/** Steps through days, periods or months. The title opens a picker. */
export function Pager<Value>({
  title,
  subtitle,
  previous,
  next,
  onChange,
  onPressTitle,
}: PagerProps<Value>): ReactElement {
  const renderArrow = (
    { label, value }: typeof next,
    icon: 'chevron-back' | 'chevron-forward',
  ): ReactElement => (
    <IconButton
      icon={icon}
      label={label}
      disabled={value === null}
      onPress={() => value !== null && onChange(value)}
    />
  );
  const titleContent = (
    <>
      <Row gap="xs" justify="center">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {onPressTitle && <Icon name="chevron-down" size={16} />}
      </Row>
      {subtitle !== undefined && <Caption align="center">{subtitle}</Caption>}
    </>
  );
  return (
    <Card padding="xs" style={{ borderRadius: radius.sheet }}>
      <Row gap="xs">
        {renderArrow(previous, 'chevron-back')}
        {onPressTitle ? (
          <Touchable style={titleStyle} onPress={onPressTitle}>
            {titleContent}
          </Touchable>
        ) : (
          <Column style={titleStyle}>{titleContent}</Column>
        )}
        {renderArrow(next, 'chevron-forward')}
      </Row>
    </Card>
  );
}
