import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface OverlayWindowProps {
  /** The accessibility label. */
  label: string;
  variant: 'sheet' | 'dialog';
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

const IsNestedContext = createContext(false);

function ModalWindow({ label, onDismiss, children }: OverlayWindowProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

function IosOverlayWindow({ children }: OverlayWindowProps): ReactElement {
  // Unlike a modal, it does not take the focus from a text input.
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/**
 * On iOS a `Modal` is a presented view controller. If it is presented or dismissed during another
 * one's transition, it never appears or stays behind and blocks all touches. So only a top-level
 * sheet is a `Modal` there; the share sheet cannot appear above a `FullWindowOverlay`.
 */
export function OverlayWindow(props: OverlayWindowProps): ReactElement {
  const isNested = useContext(IsNestedContext);
  const isModal = Platform.OS !== 'ios' || (props.variant === 'sheet' && !isNested);
  return (
    <IsNestedContext value>
      {isModal ? <ModalWindow {...props} /> : <IosOverlayWindow {...props} />}
    </IsNestedContext>
  );
}
