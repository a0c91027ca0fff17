import { clsx } from 'clsx';
import { type ReactNode, type RefObject, useRef } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type View,
} from 'react-native';
import { createStore } from 'zustand';

/** VoiceOver has no tab trait, and reads a selected button instead. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

/** The control pressed last, to which a sheet returns screen-reader focus when it closes. */
export const lastPressedStore = createStore<{ viewRef: RefObject<View | null> | null }>(() => ({
  viewRef: null,
}));

/** The base of every control: a button, at least 48 high, that dims while pressed. */
export function Touchable({ className, disabled, onPress, ...pressableProps }: PressableProps): ReactNode {
  const viewRef = useRef<View>(null);

  function handlePress(event: GestureResponderEvent): void {
    lastPressedStore.setState({ viewRef });
    onPress?.(event);
  }

  return (
    <Pressable
      ref={viewRef}
      role="button"
      disabled={disabled}
      onPress={handlePress}
      className={clsx('min-h-12 active:opacity-60', disabled && 'opacity-40', className)}
      {...pressableProps}
    />
  );
}
