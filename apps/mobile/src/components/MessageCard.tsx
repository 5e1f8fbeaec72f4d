import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../theme/palette';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Text } from './Text';

export interface MessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function CenteredMessage({ icon, tone, title, message }: MessageProps): ReactElement {
  return (
    <Column gap="sm" align="center">
      <IconBadge icon={icon} tone={tone} size={64} />
      <Text role="heading" aria-level={1} variant="title" align="center">
        {title}
      </Text>
      <Text tone="neutral" align="center">
        {message}
      </Text>
    </Column>
  );
}

/** A tinted card with one message, such as an empty state or a result. `children` are its actions. */
export function MessageCard({
  children,
  ...props
}: MessageProps & { children?: ReactNode }): ReactElement {
  return (
    <Card tone={props.tone} padding="xl" gap="lg">
      <CenteredMessage {...props} />
      {children}
    </Card>
  );
}
