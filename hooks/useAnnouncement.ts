import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `message` to screen reader users. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
