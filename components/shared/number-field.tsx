/** The app's one numeric field. It holds text; `domain/input` reads the number. */
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { usePalette } from '@/contexts/appearance';
import { toggleSign } from '@/domain/input/parse-number';
import type { Unit } from '@/domain/units/units';
import { useAnnouncement } from '@/hooks/use-announcement';
import { type FieldFocusProps, useFieldFocus } from '@/hooks/use-field-focus';
import { useLayout } from '@/hooks/use-layout';

import { AppText, TABULAR_FIGURES } from './app-text';
import { FieldFrame, FieldLabel, FieldMessage, INPUT_UNDER_LABEL_CLASSES } from './field-frame';
import { Icon } from './icon';
import { Touchable } from './touchable';

// On Android a right-aligned input captures vertical drags, so the list beneath it would not scroll.
const UNLABELED_ALIGNMENT = Platform.OS === 'android' ? 'text-left' : 'text-right';

interface NumberFieldProps extends FieldFocusProps {
  label: string;
  /** Appended to `label` for screen readers, where several fields share a label. */
  labelSuffix?: string;
  /** For a field whose label is drawn beside it. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  unit?: Unit;
  /** Adds a sign button, because the iPhone's number pad has no minus key. */
  isSigned?: boolean;
  /** Shown under the field. */
  error?: string | null;
  /** Marks the field when its row shows the message. */
  isInvalid?: boolean;
  /** Shown in the keyboard bar in place of the field's name. */
  keyboardNote?: string;
  readOnly?: boolean;
}

export function NumberField(props: NumberFieldProps): ReactNode {
  const {
    label,
    labelSuffix,
    isLabelHidden,
    value,
    onChangeText,
    unit,
    isSigned,
    error = null,
    readOnly,
  } = props;
  const palette = usePalette();
  const name = compact([label, labelSuffix]).join(', ');
  const { inputRef, isFocused, hasNext, inputHandlers } = useFieldFocus(props, props.keyboardNote ?? name);
  const isInvalid = props.isInvalid ?? error !== null;
  const enterKeyHint = hasNext ? 'next' : 'done';
  useAnnouncement(error);

  function handleSignPress(): void {
    onChangeText(toggleSign(value));
    // Focus after the new text has rendered, so that a lone "-" is not selected and then typed over.
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  const hasSignButton = isSigned && !readOnly;
  // The narrowest phones have no room for the value, the unit and the sign button side by side.
  const isUnitInLabel = useLayout().isNarrow && hasSignButton;
  return (
    <View>
      <FieldFrame isFocused={isFocused} isInvalid={isInvalid}>
        <View className="flex-1">
          {!isLabelHidden && <FieldLabel label={unit && isUnitInLabel ? `${label} ${unit.symbol}` : label} />}
          <View className="flex-row items-end">
            <TextInput
              ref={inputRef}
              aria-label={compact([name, unit?.spokenName]).join(', ')}
              aria-invalid={isInvalid}
              accessibilityHint={error ?? undefined}
              value={value}
              onChangeText={onChangeText}
              readOnly={readOnly}
              inputMode="decimal"
              autoComplete="off"
              autoCorrect={false}
              // Off while focused: Android otherwise selects again at the next layout, and the next digit replaces the text.
              selectTextOnFocus={!isFocused && value !== '' && value !== '-'}
              // On iOS a return key type adds a native toolbar, which would duplicate the keyboard bar.
              enterKeyHint={Platform.OS === 'ios' ? undefined : enterKeyHint}
              submitBehavior="submit"
              cursorColor={palette.action}
              style={TABULAR_FIGURES}
              className={clsx(
                'min-h-12 w-0 flex-1 pl-2.5 font-semibold text-number-input text-text outline-none',
                isLabelHidden ? ['py-1.5 pr-2.5', UNLABELED_ALIGNMENT] : ['pr-0', INPUT_UNDER_LABEL_CLASSES],
              )}
              {...inputHandlers}
            />
            {unit && !isUnitInLabel && (
              <AppText
                aria-hidden
                variant="control"
                color="muted"
                suppressHighlighting
                onPress={() => inputRef.current?.focus()}
                className={clsx('shrink-0 pb-2', hasSignButton ? 'pr-0.5' : 'pr-2.5')}
              >
                {unit.symbol}
              </AppText>
            )}
          </View>
        </View>
        {hasSignButton && (
          <Touchable
            aria-label={`Plus or minus, ${name}`}
            onPress={handleSignPress}
            className={clsx('w-12 p-1', isUnitInLabel && '-ml-3.5 pl-3.5')}
          >
            <View className="flex-1 items-center justify-center rounded-sm bg-action-soft">
              <Icon glyph={Diff} color="action" size={18} />
            </View>
          </Touchable>
        )}
      </FieldFrame>
      <FieldMessage message={error} />
    </View>
  );
}
