import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

/** Secondary text: a hint, a detail or a footnote. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" tone="neutral" {...props} />;
}
