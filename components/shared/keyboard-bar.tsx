import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { focusedFieldStore } from '@/hooks/use-field-focus';

import { AppText } from './app-text';
import { Button } from './button';

/** Next and Done above the keyboard, because the iPhone's number pad has no return key. */
export function KeyboardBar(): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { left, right } = useSafeAreaInsets();
  if (!isKeyboardVisible) return null;
  return (
    <KeyboardStickyView style={{ position: 'absolute', bottom: 0, left, right }}>
      <KeyboardControls />
    </KeyboardStickyView>
  );
}

/** The bar's content, which a sheet shows itself because it covers the bar. */
export function KeyboardControls(): ReactNode {
  const { field } = useStore(focusedFieldStore);
  return (
    <View className="flex-row items-center gap-2 border-t border-rule bg-card px-4 py-0.5">
      <AppText variant="strong" numberOfLines={1} className="flex-1">
        {field?.note}
      </AppText>
      <Button label="Done" variant="plain" onPress={Keyboard.dismiss} />
      {field?.focusNext && <Button label="Next" onPress={field.focusNext} className="min-w-24" />}
    </View>
  );
}
