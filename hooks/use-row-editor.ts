import { useStore } from 'zustand';

import type { RowEditor } from '@/services/autosave/row-editor';

import { useFocusedField } from './use-focused-field';

interface RowField {
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

interface EditedRow<Values> {
  values: Values;
  focusedField: keyof Values | null;
  /** True while a field's text is rejected, so `values` is not what the fields show. */
  hasRejectedText: boolean;
  bindField(field: keyof Values): RowField;
  /** Why the field is not saved; null when it is, or while typing may still make it valid. */
  getFieldError(field: keyof Values): string | null;
}

/** Subscribes to one row's editor, so that a keystroke re-renders only that row. */
export function useRowEditor<Values extends object>(editor: RowEditor<Values>): EditedRow<Values> {
  const { values, savedValues, texts, issues, hasWriteFailed } = useStore(editor.state);
  const [focusedField, trackFocus] = useFocusedField<keyof Values>();

  return {
    values,
    focusedField,
    hasRejectedText: Object.keys(issues).length > 0,
    bindField: (field) => ({
      value: texts[field] ?? editor.rules.formatField(values, field),
      onChangeText: (text) => editor.setText(field, text),
      onFocusChange: (isFocused) => {
        // Also on focus, because a field that unmounts while focused reports no blur.
        editor.commitEdit();
        trackFocus(field, isFocused);
      },
    }),
    getFieldError: (field) => {
      const issue = issues[field];
      if (issue) return issue.isProvisional && field === focusedField ? null : `Not saved. ${issue.message}`;
      return hasWriteFailed && values[field] !== savedValues[field] ? 'Not saved' : null;
    },
  };
}
