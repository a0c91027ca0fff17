/** Rules for a visit's air row, whose two fields are valid only as a pair. */
import { INPUT_KIND_LABELS } from '@/constants/labels';
import { LOGGED_TEMPERATURE_RANGE_F } from '@/constants/limits';
import type { AirValues } from '@/domain/log/air';
import { formatEntry, getInputUnit, UNITS } from '@/domain/units/units';
import type { UnitSystem } from '@/types/records';

import { findSecondInputIssue } from './air-issues';
import { parseQuantity, parseQuantityInRange } from './number-rules';
import { type FieldTexts, type ResolvedRow, resolveFields, type RowRules } from './row-rules';

export function createAirRowRules(altitudeFt: number, unitSystem: UnitSystem): RowRules<AirValues> {
  const temperatureUnit = UNITS[unitSystem].temperature;

  function formatField(values: AirValues, field: keyof AirValues): string {
    return field === 'dryBulbF'
      ? formatEntry(values.dryBulbF, temperatureUnit)
      : formatEntry(values.inputValue, getInputUnit(values.inputKind, unitSystem));
  }

  function resolveTexts(baseline: AirValues, texts: FieldTexts<AirValues>): ResolvedRow<AirValues> {
    const { inputKind, ...baselineNumbers } = baseline;
    const { values: numbers, issues } = resolveFields(baselineNumbers, texts, (text, field) =>
      field === 'dryBulbF'
        ? parseQuantityInRange(text, 'Dry bulb', temperatureUnit, LOGGED_TEMPERATURE_RANGE_F)
        : parseQuantity(text, getInputUnit(inputKind, unitSystem)),
    );
    const values = { ...numbers, inputKind };

    // An impossible pair rejects an edited second input first, then the dry bulb if that is not enough.
    const pairIssue = findSecondInputIssue(values, altitudeFt, unitSystem);
    if (pairIssue && values.inputValue !== baseline.inputValue) {
      issues.inputValue = pairIssue;
      values.inputValue = baseline.inputValue;
    }
    if (values.dryBulbF !== baseline.dryBulbF && findSecondInputIssue(values, altitudeFt, unitSystem)) {
      const message = `Dry bulb is not possible with this ${INPUT_KIND_LABELS[inputKind].toLowerCase()}`;
      issues.dryBulbF = { message, isProvisional: true };
      values.dryBulbF = baseline.dryBulbF;
    }
    return { values, issues };
  }

  return { formatField, resolveTexts };
}
