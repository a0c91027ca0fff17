/**
 * The database schema; `npm run db:generate` turns a change here into a migration.
 * Foreign keys do not cascade: services name every row they delete, and a forgotten one fails the transaction.
 */
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import {
  AIR_LOCATIONS,
  APPEARANCES,
  INPUT_KINDS,
  JOB_STATUSES,
  METER_MODES,
  UNIT_SYSTEMS,
} from '@/types/records';

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  unitSystem: text({ enum: UNIT_SYSTEMS }).notNull(),
  defaultAltitudeFt: real().notNull(),
  appearance: text({ enum: APPEARANCES }).notNull(),
  companyName: text(),
  contactLine: text(),
});

export const jobs = sqliteTable('jobs', {
  id: text().primaryKey(),
  name: text().notNull(),
  customerRef: text(),
  siteAddress: text(),
  metersUsed: text(),
  lossDate: text().notNull(),
  siteNotes: text(),
  altitudeFt: real().notNull(),
  status: text({ enum: JOB_STATUSES }).notNull(),
  completedAt: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const zones = sqliteTable(
  'zones',
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    name: text().notNull(),
    notes: text(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('zones_job').on(table.jobId)],
);

export const rooms = sqliteTable(
  'rooms',
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    zoneId: text()
      .notNull()
      .references(() => zones.id),
    name: text().notNull(),
    lengthFt: real(),
    widthFt: real(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('rooms_job').on(table.jobId), index('rooms_zone').on(table.zoneId)],
);

export const points = sqliteTable(
  'moisture_points',
  {
    id: text().primaryKey(),
    roomId: text()
      .notNull()
      .references(() => rooms.id),
    label: text().notNull(),
    material: text().notNull(),
    meterMode: text({ enum: METER_MODES }).notNull(),
    goalValue: real().notNull(),
    goalDirection: text({ enum: ['atOrBelow'] }).notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
    archivedAt: text(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('moisture_points_room').on(table.roomId)],
);

export const visits = sqliteTable(
  'visits',
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    visitedAt: text().notNull(),
    technician: text(),
    notes: text(),
    seq: integer().notNull(),
  },
  (table) => [index('visits_job_seq').on(table.jobId, table.seq)],
);

export const airReadings = sqliteTable(
  'air_readings',
  {
    id: text().primaryKey(),
    visitId: text()
      .notNull()
      .references(() => visits.id),
    roomId: text().references(() => rooms.id),
    location: text({ enum: AIR_LOCATIONS }).notNull(),
    dryBulbF: real(),
    inputKind: text({ enum: INPUT_KINDS }).notNull(),
    inputValue: real(),
    computedGpp: real(),
  },
  (table) => [index('air_readings_visit').on(table.visitId), index('air_readings_room').on(table.roomId)],
);

export const moistureReadings = sqliteTable(
  'moisture_readings',
  {
    id: text().primaryKey(),
    visitId: text()
      .notNull()
      .references(() => visits.id),
    pointId: text()
      .notNull()
      .references(() => points.id),
    value: real(),
  },
  (table) => [
    uniqueIndex('moisture_readings_visit_point').on(table.visitId, table.pointId),
    index('moisture_readings_point').on(table.pointId),
  ],
);

export const equipmentCounts = sqliteTable(
  'equipment_counts',
  {
    id: text().primaryKey(),
    visitId: text()
      .notNull()
      .references(() => visits.id),
    roomId: text()
      .notNull()
      .references(() => rooms.id),
    dehus: integer(),
    airMovers: integer(),
    airScrubbers: integer(),
  },
  (table) => [
    uniqueIndex('equipment_counts_visit_room').on(table.visitId, table.roomId),
    index('equipment_counts_room').on(table.roomId),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    visitId: text().references(() => visits.id),
    roomId: text().references(() => rooms.id),
    pointId: text().references(() => points.id),
    fileUri: text().notNull(),
    caption: text(),
    takenAt: text().notNull(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
  },
  (table) => [
    index('photos_job').on(table.jobId),
    index('photos_visit').on(table.visitId),
    index('photos_room').on(table.roomId),
    index('photos_point').on(table.pointId),
  ],
);

/** Has no foreign keys, so that a leftover row never blocks a delete. */
export const pendingCaptures = sqliteTable('pending_captures', {
  id: text().primaryKey(),
  jobId: text().notNull(),
  visitId: text(),
  roomId: text(),
});
