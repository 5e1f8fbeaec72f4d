import type { ReactElement, ReactNode } from 'react';
import { spacing, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useIsNarrowWindow } from '../theme/useIsNarrowWindow';
import { Row } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, leading, trailing }: HeaderProps): ReactElement {
  const titleVariant = useIsNarrowWindow() ? 'heading' : 'title';
  return (
    <Row style={{ minHeight: TOUCH_TARGET_SIZE, gap: spacing.sm + 2 }}>
      {leading}
      <Text role="heading" aria-level={1} variant={titleVariant} weight="bold" flex isCompact>
        {title}
      </Text>
      {Boolean(trailing) && <Row style={{ maxWidth: '52%' }}>{trailing}</Row>}
    </Row>
  );
}
