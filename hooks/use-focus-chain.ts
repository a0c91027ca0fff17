/** The order in which Next moves through a screen's fields. */
import { useMemo, useState } from 'react';
import type { TextInput } from 'react-native';

class InputRegistry {
  private readonly inputs = new Map<string, TextInput>();
  private pendingKey: string | null = null;

  /** Returns a function that unregisters `input`. */
  registerInput(key: string, input: TextInput): () => void {
    this.inputs.set(key, input);
    if (this.pendingKey === key) this.focusInput(key);
    return () => {
      if (this.inputs.get(key) === input) this.inputs.delete(key);
    };
  }

  /** An input that is not mounted yet, on another tab or further down a list, is focused when it mounts. */
  focusInput(key: string): void {
    const input = this.inputs.get(key);
    this.pendingKey = input ? null : key;
    input?.focus();
  }

  hasInput(key: string): boolean {
    return this.inputs.has(key);
  }
}

export interface FocusChain {
  registry: InputRegistry;
  getNextKey(key: string): string | undefined;
  focusField(key: string): void;
}

/** `revealField` is called for a field that is not mounted, and must cause it to mount. */
export function useFocusChain(keys: readonly string[], revealField?: (key: string) => void): FocusChain {
  const [registry] = useState(() => new InputRegistry());
  return useMemo(
    () => ({
      registry,
      getNextKey: (key) => (keys.includes(key) ? keys[keys.indexOf(key) + 1] : undefined),
      focusField: (key) => {
        if (!registry.hasInput(key)) revealField?.(key);
        registry.focusInput(key);
      },
    }),
    [keys, registry, revealField],
  );
}
