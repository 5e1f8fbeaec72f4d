import { useNavigation, type EventArg, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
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

  // usePreventRemove would update every navigator's context whenever isDirty changes.
  const interceptRemoval = useEffectEvent(
    (event: EventArg<'beforeRemove', true, { action: NavigationAction }>) => {
      if (isLeavingRef.current || !(isDirty || closeForm)) return;
      event.preventDefault();
      prompt.confirmDiscard(closeForm ?? (() => navigation.dispatch(event.data.action)));
    },
  );
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => interceptRemoval(event)),
    [navigation],
  );

  return {
    ...prompt,
    leaveScreen() {
      if (isLeavingRef.current || !navigation.isFocused()) return;
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}
