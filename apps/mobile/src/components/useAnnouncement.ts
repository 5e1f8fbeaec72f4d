import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** VoiceOver and TalkBack do not read a view when it appears, whatever its role. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
