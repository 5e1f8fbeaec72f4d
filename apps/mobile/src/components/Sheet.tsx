import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../locales/LocaleContext';
import { useTheme } from '../theme/ThemeContext';
import { contentWidthStyle, radius, spacing } from '../theme/tokens';
import { InputScrollProvider } from './form/InputScrollProvider';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const SLIDE_DISTANCE = 160;

interface SheetProps {
  title: string;
  /** Closing then asks before discarding. */
  isDirty?: boolean;
  /** The main action. It stays visible while the content scrolls. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet. It is open while mounted. */
export function Sheet({
  title,
  isDirty = false,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useLocale();
  const theme = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xs;
  const { confirmDiscard, discardDialog } = useDiscardPrompt(isDirty);
  const requestClose = (): void => confirmDiscard(onClose);
  const offset = useAnimatedNumber(0, SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrollProps = useFocusedInputScroll();
  return (
    <Overlay label={title} variant="sheet" onDismiss={requestClose}>
      <Animated.View
        style={[
          styles.sheet,
          { backgroundColor: theme.sheet, boxShadow: `0 0 0 1px ${theme.border}`, paddingBottom },
          slideStyle,
        ]}
      >
        <Column style={styles.header}>
          <Header
            title={title}
            trailing={
              <IconButton
                icon="close"
                tone="neutral"
                label={t('common.close')}
                onPress={requestClose}
              />
            }
          />
        </Column>
        <ScrollView
          {...scrollProps}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <InputScrollProvider scrollViewRef={scrollProps.ref}>{children}</InputScrollProvider>
        </ScrollView>
        {Boolean(footer) && (
          <Column style={[styles.footer, { borderColor: theme.border }]}>{footer}</Column>
        )}
      </Animated.View>
      {discardDialog}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...contentWidthStyle,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
  },
});
