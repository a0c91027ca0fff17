/** The one parser for numbers that people type. */
import { round } from 'es-toolkit';

export interface FieldIssue {
  message: string;
  /** True when further typing can still make the text valid, as with "7" on the way to "70". */
  isProvisional: boolean;
}

/** A blank field is `{ value: null, issue: null }`. */
export interface ParsedNumber {
  value: number | null;
  issue: FieldIssue | null;
}

interface ParseOptions {
  /** A unit that may follow the digits, such as `°F`. */
  unitSymbol?: string;
  /** True where values in the thousands are usual, so that `5,280` is 5280. */
  expectsThousands?: boolean;
}

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,200` or `1.200`: the separator could mark thousands or decimals. */
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** `1,200.5`, `1.200,5`, `1 200` or `1,200,000`: the separator can only mark thousands. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([., '’])\d{3}(\1\d{3})*((?!\1)[.,]\d*)?$/;
const UNFINISHED_NUMBER = /^[.,]?$/;

/** Other ways that people write a unit, in lower case. */
const UNIT_SPELLINGS: Record<string, string[]> = {
  '°f': ['°', 'f'],
  '°c': ['°', 'c'],
  '%': ['%rh', '%mc'],
  ft: ["'", '’'],
};

export function rejectNumber(message: string, isProvisional: boolean = false): ParsedNumber {
  return { value: null, issue: { message, isProvisional } };
}

export function parseNumber(text: string, options: ParseOptions = {}): ParsedNumber {
  const trimmedText = text.trim().replace(/\s/g, ' ');
  if (trimmedText === '') return { value: null, issue: null };

  const sign = isNegativeText(trimmedText) ? -1 : 1;
  const digits = removeUnit(removeSign(trimmedText), options.unitSymbol ?? '').trim();

  const singleSeparator = SINGLE_GROUP.exec(digits)?.[1];
  if (singleSeparator === (options.expectsThousands ? '.' : ',')) {
    // Three decimals would be just as unclear where thousands are expected.
    const asDecimal = round(Number(digits.replace(',', '.')), options.expectsThousands ? 1 : 3);
    return rejectNumber(`${digits} is unclear: type ${digits.replace(singleSeparator, '')} or ${asDecimal}`);
  }

  const groupSeparator = singleSeparator === '.' ? undefined : GROUPED_NUMBER.exec(digits)?.[1];
  const plainDigits = groupSeparator ? digits.replaceAll(groupSeparator, '') : digits;
  const magnitude = PLAIN_NUMBER.test(plainDigits) ? Number(plainDigits.replace(',', '.')) : NaN;
  if (!Number.isFinite(magnitude))
    return rejectNumber('Enter a number, using digits', UNFINISHED_NUMBER.test(digits));
  return { value: magnitude === 0 ? 0 : sign * magnitude, issue: null };
}

export function toggleSign(text: string): string {
  const unsignedText = removeSign(text.trim());
  return isNegativeText(text.trim()) ? unsignedText : `-${unsignedText}`;
}

function isNegativeText(text: string): boolean {
  return /^[-−–]/.test(text);
}

function removeSign(text: string): string {
  return text.replace(/^[-−–+]/, '');
}

/** Removes `unitSymbol` from the end, in any of its spellings. */
function removeUnit(text: string, unitSymbol: string): string {
  const suffix = /[^\d.,]*$/.exec(text)?.[0] ?? '';
  const typedUnit = suffix.replaceAll(' ', '').toLowerCase();
  const symbol = unitSymbol.toLowerCase();
  const acceptedUnits = [symbol, ...(UNIT_SPELLINGS[symbol] ?? [])];
  return acceptedUnits.includes(typedUnit) ? text.slice(0, text.length - suffix.length) : text;
}
