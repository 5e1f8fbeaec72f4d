import type { ReactElement } from 'react';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      weight="semibold"
      tone="neutral"
      style={{ marginTop: spacing.xs, marginBottom: -spacing.xs, marginLeft: spacing.xs }}
    >
      {label}
    </Text>
  );
}
