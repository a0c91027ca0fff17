/** Small system services: ids, font scale, haptics and the screen reader. */
import { getRandomValues } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, PixelRatio } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { ScreenReader } from '@/services/ports/platform';

export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}

export function getFontScale(): number {
  return PixelRatio.getFontScale();
}

export function playSelectionHaptic(): void {
  // The user can do nothing about a missing vibration, so it is logged and not shown.
  selectionAsync().catch((error: unknown) => console.warn('selectionAsync failed', error));
}

export const screenReader: ScreenReader = {
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
