import type { ReactElement, ReactNode } from 'react';
import { spacing } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { MessageProps } from './MessageCard';
import { Row } from './Layout';
import { ListRow } from './ListRow';

type NoticeAction = Pick<ButtonProps, 'label' | 'onPress'>;

interface NoticeProps extends MessageProps {
  action: NoticeAction;
  secondaryAction?: NoticeAction;
  children?: ReactNode;
}

/** A tinted card that asks for one decision. */
export function Notice({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  children,
}: NoticeProps): ReactElement {
  return (
    <Card tone={tone} gap="xs" style={{ paddingTop: spacing.sm, paddingBottom: spacing.md }}>
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} />
      {children}
      <Row wrap>
        {secondaryAction && <Button {...secondaryAction} flex variant="link" tone="neutral" />}
        <Button {...action} flex variant="tinted" tone={tone} />
      </Row>
    </Card>
  );
}
