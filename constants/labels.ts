/** User-facing names of the data model's enumerations, shared by screens and reports. */
import type { AirLocation, EquipmentType, InputKind, Job, MeterMode, UnitSystem } from '@/types/records';

export const DISCLAIMER =
  'Dryline is an aid for calculation and documentation. It is not affiliated with any standards body or manufacturer, does not replace professional judgment, and sets no dry standard.';

export const READ_ONLY_MESSAGE = 'This job is complete. Reopen it to make changes.';

/** The part of a visit that belongs to no room. */
export const SITE_LABEL = 'Site';

/** Shown in place of a value that is blank or cannot be computed. */
export const NO_VALUE = '—';
/** Shown for a point or room at a visit that it did not belong to. */
export const NOT_APPLICABLE = 'n/a';
export const PARTIAL_MEAN_NOTE = 'A hollow marker is a mean that lacks at least one room.';

export const UNIT_SYSTEM_LABELS: Record<UnitSystem, string> = { imperial: 'Imperial', metric: 'Metric' };

export const JOB_STATUS_LABELS: Record<Job['status'], string> = { active: 'Active', complete: 'Complete' };

export const INPUT_KIND_LABELS: Record<InputKind, string> = {
  rh: 'Relative humidity',
  wetBulb: 'Wet bulb',
  dewPoint: 'Dew point',
  humRatio: 'Humidity ratio',
};

export const INPUT_KIND_SHORT_LABELS: Record<InputKind, string> = { ...INPUT_KIND_LABELS, rh: 'RH' };

export const INPUT_KIND_NARROW_LABELS: Record<InputKind, string> = {
  ...INPUT_KIND_SHORT_LABELS,
  humRatio: 'Hum. ratio',
};

export const AIR_LOCATION_LABELS: Record<AirLocation, string> = {
  outside: 'Outside',
  unaffected: 'Unaffected',
  affected: 'Affected',
  dehuOutlet: 'Dehumidifier outlet',
};

export const METER_MODE_LABELS: Record<MeterMode, string> = {
  pin: 'Pin',
  pinless: 'Pinless',
  percentMC: '%MC',
  relative: 'Relative',
};

export const EQUIPMENT_LABELS: Record<EquipmentType, string> = {
  dehus: 'Dehumidifiers',
  airMovers: 'Air movers',
  airScrubbers: 'Air scrubbers',
};

export const STANDING_LABELS = {
  atGoal: 'At goal',
  aboveGoal: 'Above goal',
  noReading: 'No reading',
};
