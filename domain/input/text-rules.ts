/** Rules for free text. Text over its limit is rejected with a message, never truncated. */
import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { formatGroupedNumber } from '@/domain/units/numbers';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: (issue) =>
        `Use at most ${formatGroupedNumber(maxLength)} characters (this has ${formatGroupedNumber(String(issue.input).length)})`,
    });
}

export function createRequiredTextSchema(blankMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, blankMessage);
}

/** Blank text becomes null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}
