/** One set of calculator inputs and the condition that they describe. */
import { useCallback, useMemo, useState } from 'react';

import { useSettings } from '@/contexts/settings';
import {
  type AirField,
  convertAirDraft,
  createAirDraft,
  editAirDraft,
  evaluateAirDraft,
} from '@/domain/calculator/air-draft';
import type { FieldIssue } from '@/domain/input/parse-number';
import type { AirValues } from '@/domain/log/air';
import type { Condition } from '@/domain/psychrometrics';
import type { InputKind } from '@/types/records';

import { useFocusedField } from './use-focused-field';

export interface AirInput {
  texts: Record<AirField, string>;
  kind: InputKind;
  values: AirValues;
  condition: Condition | null;
  isFocused: boolean;
  /** An issue is provisional only while the user is typing in a field that can resolve it. */
  issues: Record<AirField, FieldIssue | null>;
  setText(field: AirField, text: string): void;
  setKind(kind: InputKind): void;
  setFocus(field: AirField, isFocused: boolean): void;
}

export function useAirInput(initialValues: AirValues, altitudeFt: number): AirInput {
  const { unitSystem } = useSettings();
  const [storedDraft, setDraft] = useState(() => createAirDraft(initialValues, unitSystem, altitudeFt));
  const [focusedField, trackFocus] = useFocusedField<AirField>();

  const setKind = useCallback(
    (kind: InputKind) =>
      setDraft((current) => {
        const shownDraft = convertAirDraft(current, current.kind, unitSystem, altitudeFt);
        return convertAirDraft(shownDraft, kind, unitSystem, altitudeFt);
      }),
    [unitSystem, altitudeFt],
  );

  return useMemo(() => {
    const draft = convertAirDraft(storedDraft, storedDraft.kind, unitSystem, altitudeFt);
    const { values, condition, issues } = evaluateAirDraft(draft, altitudeFt);
    const isTypingDryBulb = focusedField === 'dryBulb';
    return {
      texts: draft.texts,
      kind: draft.kind,
      values,
      condition,
      isFocused: focusedField !== null,
      issues: {
        dryBulb: issues.dryBulb && {
          ...issues.dryBulb,
          isProvisional: isTypingDryBulb && issues.dryBulb.isProvisional,
        },
        value: issues.value && {
          ...issues.value,
          isProvisional: isTypingDryBulb || (focusedField === 'value' && issues.value.isProvisional),
        },
      },
      setText: (field, text) => setDraft(editAirDraft(draft, field, text)),
      setKind,
      setFocus: trackFocus,
    };
  }, [storedDraft, unitSystem, altitudeFt, focusedField, setKind, trackFocus]);
}
