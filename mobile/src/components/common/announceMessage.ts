import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message`. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Unless it is queued, an announcement competes with VoiceOver's reading of the pressed control or the next screen.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
