import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fixedColors } from '../theme/palette';
import {
  contentWidthStyle,
  CONTROL_HEIGHT,
  radius,
  spacing,
  TAB_BAR_HEIGHT,
} from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 8_000;
/** Clears the tab bar and a footer button above it. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + CONTROL_HEIGHT + spacing.xl;

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const ShowToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useShowToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.container, { bottom }]}>
          <View style={[styles.toast, !toast.action && styles.passive]}>
            <Text flex color={fixedColors.onFill} style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <Text variant="label" color={fixedColors.toastAction}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    ...contentWidthStyle,
    position: 'absolute',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: fixedColors.toast,
    boxShadow: fixedColors.toastShadow,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  action: { minHeight: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
