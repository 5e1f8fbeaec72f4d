import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import { CenteredMessage, type MessageProps } from './MessageCard';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { useAnimatedNumber } from './useAnimatedNumber';

export interface DialogProps extends MessageProps {
  onCancel(): void;
  /** The dialog's buttons. */
  children: ReactNode;
}

/** A centered question. It is open while mounted. */
export function Dialog({ onCancel, children, ...message }: DialogProps): ReactElement {
  const theme = useTheme();
  const scale = useAnimatedNumber(1, 0.94);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Overlay label={message.title} variant="dialog" onDismiss={onCancel}>
      <Animated.View
        style={[
          styles.dialog,
          { backgroundColor: theme.surface, borderColor: theme.border },
          scaleStyle,
        ]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <CenteredMessage {...message} />
          <Column gap="sm">{children}</Column>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    alignSelf: 'center',
    marginBottom: spacing.xxl,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
});
