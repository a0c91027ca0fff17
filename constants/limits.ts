/** Input limits. Ranges are inclusive and in stored (imperial) units. */

export interface NumberRange {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 120;
export const MAX_CAPTION_LENGTH = 300;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_PHOTOS_PER_JOB = 1000;

export const DRY_BULB_RANGE_F: NumberRange = { min: 32, max: 150 };
/** Wider than the calculator's range: frozen-pipe losses have outside air below 32 °F. */
export const LOGGED_TEMPERATURE_RANGE_F: NumberRange = { min: -60, max: 200 };
export const ALTITUDE_RANGE_FT: NumberRange = { min: -1500, max: 15000 };
export const METER_VALUE_RANGE: NumberRange = { min: 0, max: 9999 };
export const EQUIPMENT_COUNT_RANGE: NumberRange = { min: 0, max: 999 };
export const ROOM_DIMENSION_RANGE_FT: NumberRange = { min: 0.1, max: 9999 };
