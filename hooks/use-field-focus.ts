/** Connects a text input to its focus chain and to the keyboard bar. */
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { createStore } from 'zustand';

import type { FocusChain } from './use-focus-chain';

interface FocusedField {
  inputRef: RefObject<TextInput | null>;
  /** Shown in the keyboard bar. */
  note: string;
  focusNext: (() => void) | null;
}

export const focusedFieldStore = createStore<{ field: FocusedField | null }>(() => ({ field: null }));

export interface FieldFocusProps {
  focusChain?: FocusChain;
  focusKey?: string;
  onFocusChange?: (isFocused: boolean) => void;
}

interface FieldFocus {
  inputRef: RefObject<TextInput | null>;
  isFocused: boolean;
  hasNext: boolean;
  inputHandlers: { onFocus: () => void; onBlur: () => void; onSubmitEditing: () => void };
}

export function useFieldFocus(
  { focusChain, focusKey = '', onFocusChange }: FieldFocusProps,
  keyboardNote: string,
): FieldFocus {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const registry = focusChain?.registry;
  const nextKey = focusChain?.getNextKey(focusKey);
  const hasNext = nextKey !== undefined;

  const submitField = useCallback(() => {
    if (nextKey === undefined) Keyboard.dismiss();
    else focusChain?.focusField(nextKey);
  }, [focusChain, nextKey]);

  useEffect(
    () => (inputRef.current ? registry?.registerInput(focusKey, inputRef.current) : undefined),
    [registry, focusKey],
  );

  useEffect(() => {
    if (!isFocused) return undefined;
    const field = { inputRef, note: keyboardNote, focusNext: hasNext ? submitField : null };
    focusedFieldStore.setState({ field });
    return () => {
      if (focusedFieldStore.getState().field === field) focusedFieldStore.setState({ field: null });
    };
  }, [isFocused, keyboardNote, hasNext, submitField]);

  function changeFocus(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return {
    inputRef,
    isFocused,
    hasNext,
    inputHandlers: {
      onFocus: () => changeFocus(true),
      onBlur: () => changeFocus(false),
      onSubmitEditing: submitField,
    },
  };
}
