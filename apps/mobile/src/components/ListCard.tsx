import { Children, isValidElement, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { Card, type CardProps } from './Card';

/** A card with a divider between its children. */
export function ListCard({
  children,
  ...props
}: Pick<CardProps, 'children' | 'tone' | 'testID' | 'role' | 'aria-label'>): ReactElement {
  const { border } = useTheme();
  return (
    <Card {...props} style={{ paddingVertical: 2 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && { borderTopWidth: 1, borderColor: border }}>
            {child}
          </View>
        ))}
    </Card>
  );
}
