import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

type FocusedInputScrollProps = Pick<ScrollViewProps, 'innerViewRef' | 'onLayout'> & {
  ref: RefObject<ScrollView | null>;
};

/**
 * Returns the props that center the focused input when the keyboard shrinks a `ScrollView`.
 * Only iOS needs them: Android's ScrollView follows its focused child on a resize.
 */
export function useFocusedInputScroll(): FocusedInputScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;

  function centerFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollViewRef.current?.scrollTo({ y: top + (height - layout.height) / 2 }),
    );
  }

  if (Platform.OS !== 'ios') return { ref: scrollViewRef };
  return { ref: scrollViewRef, innerViewRef: contentRef, onLayout: centerFocusedInput };
}
