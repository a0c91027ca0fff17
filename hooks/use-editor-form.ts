/** Formik state validated by a zod schema, with the bindings that the shared fields take. */
import { useFormik } from 'formik';
import { useRef, useState } from 'react';

import { useAdapters } from '@/contexts/services';
import type { FormSchema, FormText } from '@/domain/input/form-schemas';

import { useAction } from './use-action';
import type { FieldFocusProps } from './use-field-focus';
import { useFocusChain } from './use-focus-chain';

type FieldName<Fields> = keyof Fields & string;

interface EditorFormOptions<Fields> {
  schema: FormSchema<Fields>;
  initialValues: FormText<Fields>;
  /** The typed fields, in the order that Next visits them. Must be a stable array. */
  focusOrder: readonly FieldName<Fields>[];
}

interface FieldBinding extends FieldFocusProps {
  value: string;
  onChangeText: (text: string) => void;
  error: string | null;
}

export interface EditorForm<Fields> {
  values: FormText<Fields>;
  isDirty: boolean;
  isSaving: boolean;
  failureMessage: string | null;
  bindField(name: FieldName<Fields>): FieldBinding;
  focusField(name: FieldName<Fields>): void;
  setValues(values: Partial<FormText<Fields>>): void;
  resetValues(values: FormText<Fields>): void;
  /** Validates, then calls `save`, then `onSaved`. Invalid input focuses the first field at fault instead. */
  submitForm<Result>(save: (fields: Fields) => Promise<Result>, onSaved: (result: Result) => void): void;
  /** True from the moment of saving, before `isDirty` has re-rendered, so that `onSaved` can navigate. */
  isSaved(): boolean;
}

export function useEditorForm<Fields>({
  schema,
  initialValues,
  focusOrder,
}: EditorFormOptions<Fields>): EditorForm<Fields> {
  const { screenReader } = useAdapters();
  const focusChain = useFocusChain(focusOrder);
  const { runAction, isRunning, failureMessage } = useAction('Couldn’t save');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const savedValuesRef = useRef<FormText<Fields> | null>(null);

  function validateValues(values: FormText<Fields>): Record<string, string> {
    const issues = schema.safeParse(values).error?.issues ?? [];
    // Reversed, so that each field keeps its first issue.
    return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]).reverse());
  }

  const formik = useFormik<FormText<Fields> & object>({
    initialValues,
    validate: validateValues,
    onSubmit: (values) => schema.parseAsync(values),
  });

  function resetValues(values: FormText<Fields>): void {
    formik.resetForm({ values });
    setWasSubmitted(false);
  }

  function showFirstError(): void {
    const errors = validateValues(formik.values);
    const firstName = focusOrder.find((name) => name in errors);
    setWasSubmitted(true);
    if (firstName) focusChain.focusField(firstName);
    screenReader.announceMessage(`Not saved. ${Object.values(errors).join('. ')}`);
  }

  function submitForm<Result>(
    save: (fields: Fields) => Promise<Result>,
    onSaved: (result: Result) => void,
  ): void {
    runAction(async () => {
      // Formik resolves with the result of `onSubmit`, or with undefined when validation fails.
      const fields: Fields | undefined = await formik.submitForm();
      if (fields === undefined) return showFirstError();
      const result = await save(fields);
      savedValuesRef.current = formik.values;
      resetValues(formik.values);
      onSaved(result);
    });
  }

  function bindField(name: FieldName<Fields>): FieldBinding {
    const { touched, error } = formik.getFieldMeta(name);
    const value: string = formik.values[name];
    // Passing through an empty required field is not an error until the user tries to save.
    const showsError = wasSubmitted || (touched && value !== '');
    return {
      value,
      error: showsError ? (error ?? null) : null,
      onChangeText: (text) => void formik.setFieldValue(name, text),
      onFocusChange: (isFocused) => {
        if (!isFocused) void formik.setFieldTouched(name, true, false);
      },
      focusChain,
      focusKey: name,
    };
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSaving: isRunning,
    failureMessage,
    bindField,
    focusField: focusChain.focusField,
    setValues: (values) => void formik.setValues({ ...formik.values, ...values }),
    resetValues,
    submitForm,
    isSaved: () => savedValuesRef.current === formik.values,
  };
}
