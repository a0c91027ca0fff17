/** The queries that read across several tables. */
import { and, count, desc, eq, inArray, isNotNull, max, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { groupBy, keyBy } from 'es-toolkit';

import type { JobProgress } from '@/services/ports/repository';
import type { JobRecords } from '@/types/records';

import {
  airReadings,
  equipmentCounts,
  jobs,
  moistureReadings,
  photos,
  points,
  rooms,
  visits,
  zones,
} from './schema';

export async function selectJobRecords(
  database: SqliteRemoteDatabase,
  jobId: string,
): Promise<JobRecords | null> {
  const [job] = await database.select().from(jobs).where(eq(jobs.id, jobId));
  if (!job) return null;
  const roomIds = database.select({ id: rooms.id }).from(rooms).where(eq(rooms.jobId, jobId));
  const visitIds = database.select({ id: visits.id }).from(visits).where(eq(visits.jobId, jobId));
  return {
    job,
    zones: await database.select().from(zones).where(eq(zones.jobId, jobId)),
    rooms: await database.select().from(rooms).where(eq(rooms.jobId, jobId)),
    points: await database.select().from(points).where(inArray(points.roomId, roomIds)),
    visits: await database.select().from(visits).where(eq(visits.jobId, jobId)),
    airReadings: await database.select().from(airReadings).where(inArray(airReadings.visitId, visitIds)),
    moistureReadings: await database
      .select()
      .from(moistureReadings)
      .where(inArray(moistureReadings.visitId, visitIds)),
    equipmentCounts: await database
      .select()
      .from(equipmentCounts)
      .where(inArray(equipmentCounts.visitId, visitIds)),
    photos: await database.select().from(photos).where(eq(photos.jobId, jobId)),
  };
}

export async function selectJobProgress(
  database: SqliteRemoteDatabase,
  jobIds: string[],
): Promise<JobProgress[]> {
  // With max() in the result, SQLite reads the bare column `visitedAt` from the row that has the maximum.
  const visitRows = await database
    .select({
      jobId: visits.jobId,
      visitCount: count(),
      lastSeq: max(visits.seq),
      visitedAt: visits.visitedAt,
    })
    .from(visits)
    .where(inArray(visits.jobId, jobIds))
    .groupBy(visits.jobId);

  const latestValue = database
    .select({ value: moistureReadings.value })
    .from(visits)
    .innerJoin(moistureReadings, eq(moistureReadings.visitId, visits.id))
    .where(
      and(
        eq(visits.jobId, rooms.jobId),
        eq(moistureReadings.pointId, points.id),
        isNotNull(moistureReadings.value),
      ),
    )
    .orderBy(desc(visits.seq))
    .limit(1);
  const pointRows = await database
    .select({
      jobId: rooms.jobId,
      goalValue: points.goalValue,
      latestValue: sql<number | null>`${latestValue}`,
    })
    .from(rooms)
    .innerJoin(points, eq(points.roomId, rooms.id))
    .where(and(inArray(rooms.jobId, jobIds), eq(points.archived, false)));

  const visitsByJobId = keyBy(visitRows, (row) => row.jobId);
  const pointsByJobId = groupBy(pointRows, (row) => row.jobId);
  return jobIds.map((jobId) => ({
    jobId,
    visitCount: visitsByJobId[jobId]?.visitCount ?? 0,
    lastVisitedAt: visitsByJobId[jobId]?.visitedAt ?? null,
    points: (pointsByJobId[jobId] ?? []).map((row) => ({
      goalValue: row.goalValue,
      latestValue: row.latestValue,
    })),
  }));
}
