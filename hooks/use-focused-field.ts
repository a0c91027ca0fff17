import { useCallback, useState } from 'react';

/** Tracks which of a group's fields has focus, whichever order their blur and focus events arrive in. */
export function useFocusedField<Field>(): [
  focusedField: Field | null,
  trackFocus: (field: Field, isFocused: boolean) => void,
] {
  const [focusedField, setFocusedField] = useState<Field | null>(null);
  const trackFocus = useCallback((field: Field, isFocused: boolean) => {
    if (isFocused) setFocusedField(field);
    else setFocusedField((current) => (current === field ? null : current));
  }, []);
  return [focusedField, trackFocus];
}
