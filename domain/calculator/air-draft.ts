/** The state of one set of calculator inputs, across edits and changes of input kind or units. */
import { findDryBulbIssue, findSecondInputIssue } from '@/domain/input/air-issues';
import { parseQuantity } from '@/domain/input/number-rules';
import type { FieldIssue } from '@/domain/input/parse-number';
import { type AirValues, convertAirValues, getAirCondition } from '@/domain/log/air';
import type { Condition } from '@/domain/psychrometrics';
import { formatEntry, formatRoundedEntry, getInputUnit, UNITS } from '@/domain/units/units';
import type { InputKind, UnitSystem } from '@/types/records';

export type AirField = 'dryBulb' | 'value';

/** The unrounded air behind converted text, with the altitude and units it was entered at. */
interface ExactAir {
  values: AirValues;
  altitudeFt: number;
  unitSystem: UnitSystem;
}

interface AirDraft {
  texts: Record<AirField, string>;
  kind: InputKind;
  unitSystem: UnitSystem;
  /** Applies until the next edit or change of altitude. */
  exact: ExactAir | null;
}

interface AirEvaluation {
  values: AirValues;
  condition: Condition | null;
  issues: Record<AirField, FieldIssue | null>;
}

export const BLANK_AIR_VALUES: AirValues = { dryBulbF: null, inputKind: 'rh', inputValue: null };

export function createAirDraft(values: AirValues, unitSystem: UnitSystem, altitudeFt: number): AirDraft {
  return formatExactAir({ values, altitudeFt, unitSystem }, values.inputKind, unitSystem);
}

export function editAirDraft(draft: AirDraft, field: AirField, text: string): AirDraft {
  return { ...draft, texts: { ...draft.texts, [field]: text }, exact: null };
}

/** Shows the same air with another second input or unit system. Text that is no number stays as typed. */
export function convertAirDraft(
  draft: AirDraft,
  kind: InputKind,
  unitSystem: UnitSystem,
  altitudeFt: number,
): AirDraft {
  if (kind === draft.kind && unitSystem === draft.unitSystem) return draft;
  const parsed = parseTexts(draft);
  const exact = getExactAir(draft, altitudeFt) ?? {
    values: parsed.values,
    altitudeFt,
    unitSystem: draft.unitSystem,
  };
  // With nothing to convert, the number was probably typed before its kind was chosen.
  if (unitSystem === draft.unitSystem && !getAirCondition(exact.values, altitudeFt))
    return { ...draft, kind, exact: null };
  const converted = formatExactAir(exact, kind, unitSystem);
  return {
    ...converted,
    texts: {
      dryBulb: parsed.issues.dryBulb ? draft.texts.dryBulb : converted.texts.dryBulb,
      value: parsed.issues.value ? draft.texts.value : converted.texts.value,
    },
  };
}

export function evaluateAirDraft(draft: AirDraft, altitudeFt: number): AirEvaluation {
  const exactValues = getExactAir(draft, altitudeFt)?.values;
  const exactCondition = getAirCondition(exactValues, altitudeFt);
  if (exactValues && exactCondition) {
    return { values: exactValues, condition: exactCondition, issues: { dryBulb: null, value: null } };
  }

  const { values, issues } = parseTexts(draft);
  const dryBulbIssue = issues.dryBulb ?? findDryBulbIssue(values.dryBulbF, draft.unitSystem);
  // An invalid dry bulb says nothing about the second input, which is then checked on its own.
  const checkedValues = dryBulbIssue ? { ...values, dryBulbF: null } : values;
  return {
    values,
    condition: getAirCondition(values, altitudeFt),
    issues: {
      dryBulb: dryBulbIssue,
      value: issues.value ?? findSecondInputIssue(checkedValues, altitudeFt, draft.unitSystem),
    },
  };
}

function getExactAir(draft: AirDraft, altitudeFt: number): ExactAir | null {
  return draft.exact?.altitudeFt === altitudeFt ? draft.exact : null;
}

function parseTexts(draft: AirDraft): Pick<AirEvaluation, 'values' | 'issues'> {
  const dryBulb = parseQuantity(draft.texts.dryBulb, UNITS[draft.unitSystem].temperature);
  const value = parseQuantity(draft.texts.value, getInputUnit(draft.kind, draft.unitSystem));
  return {
    values: { dryBulbF: dryBulb.value, inputKind: draft.kind, inputValue: value.value },
    issues: { dryBulb: dryBulb.issue, value: value.issue },
  };
}

function formatExactAir(exact: ExactAir, kind: InputKind, unitSystem: UnitSystem): AirDraft {
  const values = convertAirValues(exact.values, kind, exact.altitudeFt);
  const formatValue = unitSystem === exact.unitSystem ? formatEntry : formatRoundedEntry;
  const texts = {
    dryBulb: formatValue(values.dryBulbF, UNITS[unitSystem].temperature),
    value: formatValue(values.inputValue, getInputUnit(kind, unitSystem)),
  };
  return { texts, kind, unitSystem, exact };
}
