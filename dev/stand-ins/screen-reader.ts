import type { ScreenReader } from '@/services/ports/platform';

const MESSAGE_LIFETIME_MS = 2000;

/** Announces through a hidden live region, because react-native-web's announcements do nothing. */
export function createLiveRegionReader(): ScreenReader {
  const region = Object.assign(document.createElement('div'), { role: 'log' });
  region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  document.body.append(region);
  return {
    announceMessage(message) {
      const line = Object.assign(document.createElement('p'), { textContent: message });
      region.append(line);
      setTimeout(() => line.remove(), MESSAGE_LIFETIME_MS);
    },
    focusView: (view) => view.focus(),
  };
}
