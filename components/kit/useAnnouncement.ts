import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say new words. Browsers do that for the "alert" role; phones do not. */
export function useAnnouncement(words: string | false): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
