import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KEYBOARD_CLEARANCE } from '@/constants/layout';

/** A scroll view that keeps the focused field above the keyboard and its bar. */
export function FormScrollView(
  props: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> },
): ReactNode {
  return (
    <KeyboardAwareScrollView
      // In the default mode, Android cannot drag content that is shorter than the screen.
      mode="layout"
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

interface ScrollBodyProps {
  /** Centres a single column on a tablet, for content too short to split in two. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** A screen's scrolling content, with the standard gutter and gap between cards. */
export function ScrollBody({ isNarrow, children }: ScrollBodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView contentContainerStyle={{ paddingBottom: bottom }}>
      <View className={clsx('w-full gap-2.5 self-center px-4 pb-4 pt-3', isNarrow && 'max-w-[640px]')}>
        {children}
      </View>
    </FormScrollView>
  );
}
