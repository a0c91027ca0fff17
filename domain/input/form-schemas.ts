/** The editors' input rules. Each schema turns a form's text into the fields of a record. */
import { z } from 'zod';

import {
  MAX_CAPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  ROOM_DIMENSION_RANGE_FT,
} from '@/constants/limits';
import { formatEntry, type Unit, UNITS } from '@/domain/units/units';
import {
  type Job,
  METER_MODES,
  type MoisturePoint,
  type Photo,
  type Room,
  type Settings,
  type UnitSystem,
  type Zone,
} from '@/types/records';

import { parseAltitude, parseMeterValue, parseQuantityInRange } from './number-rules';
import type { ParsedNumber } from './parse-number';
import { createOptionalTextSchema, createRequiredTextSchema } from './text-rules';

type NumberParser = (text: string) => ParsedNumber;

/** The form state for `Fields`: enumerations keep their type, and everything else is text. */
export type FormText<Fields> = { [Key in keyof Fields]: Fields[Key] extends string ? Fields[Key] : string };
export type FormSchema<Fields> = z.ZodType<Fields, FormText<Fields>>;

export type JobFields = Pick<
  Job,
  'name' | 'customerRef' | 'siteAddress' | 'metersUsed' | 'lossDate' | 'siteNotes' | 'altitudeFt'
>;
export type ZoneFields = Pick<Zone, 'name' | 'notes'>;
/** An empty `zoneId` stands for a job that has no zone yet. */
export type RoomFields = Pick<Room, 'name' | 'zoneId' | 'lengthFt' | 'widthFt'>;
export type PointFields = Pick<MoisturePoint, 'label' | 'material' | 'meterMode' | 'goalValue'>;
export type PhotoFields = Pick<Photo, 'caption' | 'roomId' | 'pointId'>;
type CompanyFields = Pick<Settings, 'companyName' | 'contactLine'>;

function createNumberSchema(parse: NumberParser): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const { value, issue } = parse(text);
    if (issue) context.addIssue({ code: 'custom', message: issue.message });
    return value;
  });
}

/** Unedited text keeps `storedValue`, so that saving a form never stores a rounded conversion. */
function createQuantitySchema(
  storedValue: number | null,
  unit: Unit,
  parse: NumberParser,
): z.ZodType<number | null, string> {
  return createNumberSchema((text) =>
    text === formatEntry(storedValue, unit) ? { value: storedValue, issue: null } : parse(text),
  );
}

function createAltitudeSchema(storedAltitudeFt: number, unitSystem: UnitSystem): z.ZodType<number, string> {
  return createQuantitySchema(storedAltitudeFt, UNITS[unitSystem].altitude, (text) =>
    parseAltitude(text, unitSystem),
  ).pipe(z.number());
}

export function createAltitudeFormSchema(
  storedAltitudeFt: number,
  unitSystem: UnitSystem,
): FormSchema<{ altitudeFt: number }> {
  return z.object({ altitudeFt: createAltitudeSchema(storedAltitudeFt, unitSystem) });
}

export function createJobFormSchema(storedAltitudeFt: number, unitSystem: UnitSystem): FormSchema<JobFields> {
  return z.object({
    name: createRequiredTextSchema('Enter a job name'),
    customerRef: createOptionalTextSchema(MAX_NAME_LENGTH),
    siteAddress: createOptionalTextSchema(MAX_CAPTION_LENGTH),
    metersUsed: createOptionalTextSchema(MAX_CAPTION_LENGTH),
    lossDate: z.iso.date('Choose the date of the loss'),
    altitudeFt: createAltitudeSchema(storedAltitudeFt, unitSystem),
    siteNotes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  });
}

export const zoneFormSchema: FormSchema<ZoneFields> = z.object({
  name: createRequiredTextSchema('Enter a zone name'),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
});

export function createRoomFormSchema(
  storedRoom: Room | undefined,
  unitSystem: UnitSystem,
): FormSchema<RoomFields> {
  const unit = UNITS[unitSystem].length;
  const createDimensionSchema = (
    label: string,
    storedValue: number | null = null,
  ): z.ZodType<number | null, string> =>
    createQuantitySchema(storedValue, unit, (text) =>
      parseQuantityInRange(text, label, unit, ROOM_DIMENSION_RANGE_FT),
    );
  return z.object({
    name: createRequiredTextSchema('Enter a room name'),
    zoneId: z.string(),
    lengthFt: createDimensionSchema('Length', storedRoom?.lengthFt),
    widthFt: createDimensionSchema('Width', storedRoom?.widthFt),
  });
}

export const pointFormSchema: FormSchema<PointFields> = z.object({
  label: createRequiredTextSchema('Enter a label for the point'),
  material: createRequiredTextSchema('Choose or type a material'),
  meterMode: z.enum(METER_MODES),
  goalValue: createNumberSchema((text) => parseMeterValue(text, 'Goal')).pipe(
    z.number('Enter your goal for this point'),
  ),
});

const optionalIdSchema = z.string().transform((id) => id || null);

export const photoFormSchema: FormSchema<PhotoFields> = z.object({
  caption: createOptionalTextSchema(MAX_CAPTION_LENGTH),
  roomId: optionalIdSchema,
  pointId: optionalIdSchema,
});

export const companyFormSchema: FormSchema<CompanyFields> = z.object({
  companyName: createOptionalTextSchema(MAX_NAME_LENGTH),
  contactLine: createOptionalTextSchema(MAX_NAME_LENGTH),
});
