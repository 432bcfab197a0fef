import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// TalkBack queues announcements by itself; VoiceOver interrupts the previous one unless told to queue.
const announceMessage = message =>
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      })
    : AccessibilityInfo.announceForAccessibility(message);

/** Has the screen reader speak message whenever it changes to a non-empty value. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
};
