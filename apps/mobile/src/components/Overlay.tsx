import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { OverlayWindow, type OverlayWindowProps } from './OverlayWindow';

/** Shows `children` over a backdrop, between the status bar and the keyboard. */
export function Overlay({ children, ...props }: OverlayWindowProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // Below the offline banner, `insets.top` is 0.
  const paddingTop = (initialWindowMetrics?.insets ?? insets).top + spacing.xl;
  return (
    <OverlayWindow {...props}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers a sheet's bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, backgroundColor: theme.backdrop }}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={props.onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.layer, styles[props.variant], { paddingTop }]}
          // A flattened view is not an ancestor of the focused element, and would miss the gesture.
          collapsable={false}
          onAccessibilityEscape={props.onDismiss}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  sheet: { justifyContent: 'flex-end' },
  dialog: { justifyContent: 'center' },
});
