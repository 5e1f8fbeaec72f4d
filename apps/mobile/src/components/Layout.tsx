import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: boolean;
}

export function Column({ gap, align, justify, flex, style, ...props }: LayoutProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, flex && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

/** Two items at opposite ends, on separate lines when they do not fit on one. */
export function SplitRow({ style, ...props }: LayoutProps): ReactElement {
  return <Row wrap justify="space-between" {...props} style={[{ rowGap: 0 }, style]} />;
}
