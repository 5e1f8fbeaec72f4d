import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';

interface OverlayProps {
  /** The accessibility label. */
  label: string;
  justify: 'center' | 'flex-end';
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/** iOS presents one modal from each view controller, so an overlay over another must be its child. */
export function Overlay({ label, justify, onDismiss, children }: OverlayProps): ReactElement {
  const theme = useTheme();
  const paddingTop = (initialWindowMetrics?.insets.top ?? 0) + spacing.xl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: theme.backdrop }}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.layer, { justifyContent: justify, paddingTop }]}
          onAccessibilityEscape={onDismiss}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
