/** How the text typed into each kind of visit row becomes stored values. */
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import type { EquipmentType, MoistureReading, Visit } from '@/types/records';

import { parseEquipmentCount, parseMeterValue } from './number-rules';
import type { FieldIssue } from './parse-number';
import { createOptionalTextSchema } from './text-rules';

export type FieldTexts<Values> = Partial<Record<keyof Values, string>>;

export interface ResolvedRow<Values> {
  /** What the record should hold. A rejected field has its value from before the edit. */
  values: Values;
  /** One entry per rejected field. */
  issues: Partial<Record<keyof Values, FieldIssue>>;
}

export interface RowRules<Values> {
  /** True for prose, whose last valid state is worth keeping. A number's is not: 45 is no part of 450. */
  keepsLastValidText?: boolean;
  formatField(values: Values, field: keyof Values): string;
  /** Applies the edited fields' `texts` to `baseline`, the values from before the edit. */
  resolveTexts(baseline: Values, texts: FieldTexts<Values>): ResolvedRow<Values>;
}

export type MoistureValues = Pick<MoistureReading, 'value'>;
export type EquipmentValues = Record<EquipmentType, number | null>;
export type VisitTimeValues = Pick<Visit, 'visitedAt'>;
export type VisitDetailValues = Pick<Visit, 'technician' | 'notes'>;

type FieldParser<Field, Value> = (text: string, field: Field) => { value: Value; issue: FieldIssue | null };

/** Resolves each edited field without regard to the others. */
export function resolveFields<Field extends string, Value>(
  baseline: Record<Field, Value>,
  texts: Partial<Record<NoInfer<Field>, string>>,
  parseField: FieldParser<Field, Value>,
): ResolvedRow<Record<Field, Value>> {
  const row: ResolvedRow<Record<Field, Value>> = { values: { ...baseline }, issues: {} };
  for (const field in baseline) {
    const text = texts[field];
    if (text === undefined) continue;
    const { value, issue } = parseField(text, field);
    if (issue) row.issues[field] = issue;
    else row.values[field] = value;
  }
  return row;
}

function createIndependentRules<Field extends string, Value>(
  parseField: FieldParser<Field, Value>,
): RowRules<Record<Field, Value>> {
  return {
    formatField: (values, field) => String(values[field] ?? ''),
    resolveTexts: (baseline, texts) => resolveFields(baseline, texts, parseField),
  };
}

export const moistureRowRules: RowRules<MoistureValues> = createIndependentRules((text) =>
  parseMeterValue(text, 'Reading'),
);

export const equipmentRowRules: RowRules<EquipmentValues> = createIndependentRules(parseEquipmentCount);

const VISIT_DETAIL_SCHEMAS = {
  technician: createOptionalTextSchema(MAX_NAME_LENGTH),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
};

const parseVisitDetail: FieldParser<keyof VisitDetailValues, string | null> = (text, field) => {
  const { data = null, error } = VISIT_DETAIL_SCHEMAS[field].safeParse(text);
  const message = error?.issues[0]?.message;
  return { value: data, issue: message ? { message, isProvisional: false } : null };
};

export const visitDetailRules: RowRules<VisitDetailValues> = {
  ...createIndependentRules(parseVisitDetail),
  keepsLastValidText: true,
};

/** A time comes from a picker, so every value is valid. */
export const visitTimeRules: RowRules<VisitTimeValues> = createIndependentRules((value) => ({
  value,
  issue: null,
}));
