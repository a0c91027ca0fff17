import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRANSITION_DURATION_MS } from '@/constants/layout';

/**
 * A screen's sticky bottom buttons. They take no taps during a transition: every screen has its main
 * button in this position, so the second tap of a double tap would otherwise press the next screen's.
 */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [isInteractive, setIsInteractive] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setIsInteractive(true), TRANSITION_DURATION_MS);
      return () => {
        clearTimeout(timeout);
        setIsInteractive(false);
      };
    }, []),
  );

  return (
    <View className="border-t border-rule bg-card" style={{ paddingBottom: bottom }}>
      <View
        className="w-full max-w-[640px] flex-row flex-wrap gap-2.5 self-center px-4 py-3"
        style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}
      >
        {children}
      </View>
    </View>
  );
}
