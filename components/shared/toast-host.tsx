import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Toast } from 'react-native-alert-notification';

import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette, useResolvedScheme } from '@/contexts/appearance';

const toastRef = Toast.instance;

/**
 * Mounts the library's toast without its `Root`, which also mounts a dialog that the app does not use.
 * The toast sits below the title and takes no touches, so Back and the save status stay usable.
 */
export function ToastHost(): ReactNode {
  const palette = usePalette();
  return (
    <View className="absolute inset-0 top-18 overflow-hidden" style={{ pointerEvents: 'none' }}>
      <Toast
        ref={toastRef}
        isDark={useResolvedScheme() === 'dark'}
        config={{
          titleStyle: {
            color: palette.danger,
            fontFamily: FONT_FAMILIES.semibold,
            fontWeight: 'normal',
            fontSize: 16,
          },
          textBodyStyle: { color: palette.text, fontFamily: FONT_FAMILIES.regular, fontSize: 14 },
        }}
      />
    </View>
  );
}
