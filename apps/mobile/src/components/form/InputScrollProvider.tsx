import { createContext, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView, type TextInput } from 'react-native';

/** Leaves the input's label visible above it. */
const INPUT_TOP_OFFSET = 56;

export const ScrollToInputContext = createContext<((input: TextInput) => void) | null>(null);

interface InputScrollProviderProps {
  scrollViewRef: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** Lets the inputs in `children` scroll themselves to the top of the parent scroll view. */
export function InputScrollProvider({
  scrollViewRef,
  children,
}: InputScrollProviderProps): ReactElement {
  const originRef = useRef<View>(null);

  function scrollToInput(input: TextInput): void {
    originRef.current?.measureInWindow((_originX, originY) =>
      input.measureInWindow((_inputX, inputY) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, inputY - originY - INPUT_TOP_OFFSET),
          animated: false,
        }),
      ),
    );
  }

  return (
    <ScrollToInputContext value={scrollToInput}>
      <View ref={originRef} collapsable={false} style={{ position: 'absolute', top: 0 }} />
      {children}
    </ScrollToInputContext>
  );
}
