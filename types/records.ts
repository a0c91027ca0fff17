/** The stored data model. Quantities are imperial, with the unit in the field name. */

/** ISO 8601 date-time with the UTC offset at which it was recorded: `2026-08-12T10:05:00.000-05:00`. */
export type Timestamp = string;
/** `yyyy-MM-dd`, independent of any time zone. */
export type CalendarDate = string;

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const JOB_STATUSES = ['active', 'complete'] as const;
export const INPUT_KINDS = ['rh', 'wetBulb', 'dewPoint', 'humRatio'] as const;
export const METER_MODES = ['pin', 'pinless', 'percentMC', 'relative'] as const;
export const SITE_AIR_LOCATIONS = ['outside', 'unaffected'] as const;
export const ROOM_AIR_LOCATIONS = ['affected', 'dehuOutlet'] as const;
export const AIR_LOCATIONS = [...SITE_AIR_LOCATIONS, ...ROOM_AIR_LOCATIONS] as const;
export const EQUIPMENT_TYPES = ['dehus', 'airMovers', 'airScrubbers'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type InputKind = (typeof INPUT_KINDS)[number];
export type MeterMode = (typeof METER_MODES)[number];
export type AirLocation = (typeof AIR_LOCATIONS)[number];
export type EquipmentType = (typeof EQUIPMENT_TYPES)[number];

export interface Settings {
  unitSystem: UnitSystem;
  defaultAltitudeFt: number;
  appearance: Appearance;
  companyName: string | null;
  contactLine: string | null;
}

export interface Job {
  id: string;
  name: string;
  customerRef: string | null;
  siteAddress: string | null;
  metersUsed: string | null;
  lossDate: CalendarDate;
  siteNotes: string | null;
  altitudeFt: number;
  status: (typeof JOB_STATUSES)[number];
  completedAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Zone {
  id: string;
  jobId: string;
  name: string;
  notes: string | null;
  sortOrder: number;
}

export interface Room {
  id: string;
  jobId: string;
  zoneId: string;
  name: string;
  lengthFt: number | null;
  widthFt: number | null;
  sortOrder: number;
}

export interface MoisturePoint {
  id: string;
  roomId: string;
  label: string;
  material: string;
  meterMode: MeterMode;
  goalValue: number;
  goalDirection: 'atOrBelow';
  archived: boolean;
  archivedAt: Timestamp | null;
  sortOrder: number;
}

export interface Visit {
  id: string;
  jobId: string;
  visitedAt: Timestamp;
  technician: string | null;
  notes: string | null;
  /** 1-based position in time order; renumbered whenever a visit is added, moved or deleted. */
  seq: number;
}

export interface AirReading {
  id: string;
  visitId: string;
  /** Null for the site locations (outside, unaffected). */
  roomId: string | null;
  location: AirLocation;
  dryBulbF: number | null;
  inputKind: InputKind;
  /** Percent for `rh`, °F for `wetBulb` and `dewPoint`, lb/lb for `humRatio`. */
  inputValue: number | null;
  computedGpp: number | null;
}

/** A row exists exactly when the point belongs to the visit; a null value is a blank. */
export interface MoistureReading {
  id: string;
  visitId: string;
  pointId: string;
  value: number | null;
}

export interface EquipmentCount extends Record<EquipmentType, number | null> {
  id: string;
  visitId: string;
  roomId: string;
}

export interface Photo {
  id: string;
  jobId: string;
  visitId: string | null;
  roomId: string | null;
  pointId: string | null;
  /** Relative to the documents directory, whose absolute path changes with every iOS app update. */
  fileUri: string;
  caption: string | null;
  takenAt: Timestamp;
  widthPx: number;
  heightPx: number;
}

/** The destination of the photo being picked, stored because Android may kill the app meanwhile. */
export interface PendingCapture {
  id: string;
  jobId: string;
  visitId: string | null;
  roomId: string | null;
}

/** Every row of one job, in no particular order. */
export interface JobRecords {
  job: Job;
  zones: Zone[];
  rooms: Room[];
  points: MoisturePoint[];
  visits: Visit[];
  airReadings: AirReading[];
  moistureReadings: MoistureReading[];
  equipmentCounts: EquipmentCount[];
  photos: Photo[];
}
