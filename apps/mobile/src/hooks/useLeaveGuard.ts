import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardPrompt, type DiscardPrompt } from '../components/useDiscardPrompt';

export interface LeaveGuard extends DiscardPrompt {
  /** Goes back without asking, after a save. Later calls do nothing. */
  leaveScreen(): void;
}

/**
 * Asks before any navigation, Android's back button and the iOS swipe included, discards input.
 * `closeForm` replaces that navigation, for a form that covers other content of its screen.
 */
export function useLeaveGuard(isDirty: boolean, closeForm?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const prompt = useDiscardPrompt(isDirty);
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty || closeForm !== undefined, ({ data }) => {
    const dispatchAction = (): void => navigation.dispatch(data.action);
    if (isLeavingRef.current) dispatchAction();
    else prompt.confirmDiscard(closeForm ?? dispatchAction);
  });

  return {
    ...prompt,
    leaveScreen() {
      if (isLeavingRef.current || !navigation.isFocused()) return;
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}
