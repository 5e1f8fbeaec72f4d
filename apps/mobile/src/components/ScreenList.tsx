import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { spacing } from '../theme/tokens';
import { Column } from './Layout';
import { useBottomInset } from './useBottomInset';

interface ScreenListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'refreshControl'
> {
  /** The cards above the rows. */
  children?: ReactNode;
}

/** The body of a `Screen` with `isList`. */
export function ScreenList<Item>({ children, ...props }: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <FlashList
      {...props}
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={
        <Column gap="md" style={{ paddingTop: spacing.xs, paddingBottom: spacing.md }}>
          {children}
        </Column>
      }
    />
  );
}
