import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/contexts/appearance';
import { useAnnouncement } from '@/hooks/use-announcement';
import { type FieldFocusProps, useFieldFocus } from '@/hooks/use-field-focus';

import { FieldFrame, FieldLabel, FieldMessage, INPUT_UNDER_LABEL_CLASSES } from './field-frame';

interface TextFieldProps
  extends
    FieldFocusProps,
    Pick<TextInputProps, 'multiline' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'readOnly'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
}

export function TextField({
  label,
  error = null,
  focusChain,
  focusKey,
  onFocusChange,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const { inputRef, isFocused, hasNext, inputHandlers } = useFieldFocus(
    { focusChain, focusKey, onFocusChange },
    label,
  );
  useAnnouncement(error);

  const returnKeyProps: TextInputProps = inputProps.multiline
    ? { onSubmitEditing: undefined, textAlignVertical: 'top' }
    : { enterKeyHint: hasNext ? 'next' : 'done', submitBehavior: 'submit' };
  return (
    <View>
      <FieldFrame isFocused={isFocused} isInvalid={error !== null}>
        <View className="flex-1">
          <FieldLabel label={label} />
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={error !== null}
            accessibilityHint={error ?? undefined}
            cursorColor={palette.action}
            className={clsx(
              'px-2.5 font-regular text-input text-text outline-none',
              INPUT_UNDER_LABEL_CLASSES,
              inputProps.multiline ? 'max-h-56 min-h-28' : 'min-h-13',
            )}
            {...inputProps}
            {...inputHandlers}
            {...returnKeyProps}
          />
        </View>
      </FieldFrame>
      <FieldMessage message={error} />
    </View>
  );
}
