import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeContext';
import { contentWidthStyle, spacing } from '../theme/tokens';
import { InputScrollProvider } from './form/InputScrollProvider';
import { useBottomInset } from './useBottomInset';

interface ScreenProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  header?: ReactNode;
  /** The main action. It stays above the keyboard, the tab bar and the home bar. */
  footer?: ReactNode;
  /** Leaves out the footer's surface and border. */
  isFooterPlain?: boolean;
  /** For a list that scrolls itself; it gets no padding. */
  isList?: boolean;
  backdrop?: ReactNode;
}

export function Screen({
  header,
  footer,
  isFooterPlain,
  isList,
  backdrop,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const theme = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const footerSurface = {
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderTopWidth: 1,
  };
  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: theme.background,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {backdrop}
      {Boolean(header) && <View style={[styles.gutters, styles.header]}>{header}</View>}
      {isList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          tabIndex={0}
          style={styles.scrollView}
          contentContainerStyle={[
            styles.gutters,
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
          bottomOffset={footerHeight + 2 * spacing.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <InputScrollProvider scrollViewRef={scrollViewRef}>{children}</InputScrollProvider>
        </KeyboardAwareScrollView>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[{ paddingBottom: bottomInset }, !isFooterPlain && footerSurface]}>
            {isFooterPlain && (
              <LinearGradient
                colors={[`${theme.background}00`, theme.background]}
                style={styles.footerFade}
              />
            )}
            <View
              style={[styles.gutters, styles.footer]}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gutters: { ...contentWidthStyle, paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  list: { ...contentWidthStyle, flex: 1 },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footerFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -spacing.lg,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
