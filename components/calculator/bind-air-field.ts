import type { AirField } from '@/domain/calculator/air-draft';
import type { FieldIssue } from '@/domain/input/parse-number';
import type { AirInput } from '@/hooks/use-air-input';

interface AirFieldBinding {
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function bindAirField(input: AirInput, field: AirField): AirFieldBinding {
  return {
    value: input.texts[field],
    isInvalid: input.issues[field]?.isProvisional === false,
    onChangeText: (text) => input.setText(field, text),
    onFocusChange: (isFocused) => input.setFocus(field, isFocused),
  };
}

/** The issue to show when there is room for one message. */
export function getFirstIssue(input: AirInput): FieldIssue | null {
  return input.issues.dryBulb ?? input.issues.value;
}
