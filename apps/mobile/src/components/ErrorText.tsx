import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" tone="danger" size={17} />
      <Text flex variant="caption" weight="semibold" tone="danger">
        {message}
      </Text>
    </Row>
  );
}
