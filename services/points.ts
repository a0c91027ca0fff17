import { sortBy } from 'es-toolkit';

import { createTimestamp } from '@/domain/dates';
import type { PointFields } from '@/domain/input/form-schemas';
import type { JobRecords, MoisturePoint, MoistureReading } from '@/types/records';

import { getNextSortOrder, planDelete, planPhotoUnlink, requireRow } from './changes';
import type { Services } from './container';
import type { Change } from './ports/repository';
import { findLatestVisit, planPointSlots } from './visit-slots';

/** Also adds the point to the latest visit or, when it is created during one, to `visitId` and every later visit. */
export function createPoint(
  services: Services,
  jobId: string,
  roomId: string,
  fields: PointFields,
  visitId?: string,
): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    const point: MoisturePoint = {
      id: services.createId(),
      roomId,
      ...fields,
      goalDirection: 'atOrBelow',
      archived: false,
      archivedAt: null,
      sortOrder: getNextSortOrder(records.points),
    };
    const firstSeq = records.visits.find((visit) => visit.id === visitId)?.seq ?? records.visits.length;
    const visits = records.visits.filter((visit) => visit.seq >= firstSeq);
    return [
      { type: 'insert', table: 'points', rows: [point] },
      ...visits.map((visit) => planPointSlots(services, visit.id, [point.id])),
    ];
  });
}

export function updatePoint(
  services: Services,
  jobId: string,
  pointId: string,
  fields: PointFields,
): Promise<void> {
  return services.jobStore.changeJob(jobId, () => [planPointUpdate(pointId, fields)]);
}

/** Swaps the point with the previous (−1) or next (1) unarchived point of its room. */
export function movePoint(services: Services, jobId: string, pointId: string, offset: -1 | 1): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    const point = requireRow(records.points, pointId, 'point');
    const siblings = sortBy(
      records.points.filter((other) => other.roomId === point.roomId && !other.archived),
      ['sortOrder'],
    );
    const neighbor = siblings[siblings.indexOf(point) + offset];
    if (point.archived || !neighbor) return [];
    return [
      planPointUpdate(point.id, { sortOrder: neighbor.sortOrder }),
      planPointUpdate(neighbor.id, { sortOrder: point.sortOrder }),
    ];
  });
}

/** Keeps the point's readings. A blank at the latest visit is removed, because it can no longer be read. */
export function archivePoint(services: Services, jobId: string, pointId: string): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    const latestSlot = findLatestSlot(records, pointId);
    return [
      planPointUpdate(pointId, { archived: true, archivedAt: createTimestamp(new Date()) }),
      planDelete('moistureReadings', latestSlot?.value === null ? [latestSlot] : []),
    ];
  });
}

/** Unarchives the point, saves `fields`, and adds it to the latest visit. */
export function restorePoint(
  services: Services,
  jobId: string,
  pointId: string,
  fields: PointFields,
): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    const changes = [planPointUpdate(pointId, { ...fields, archived: false, archivedAt: null })];
    const latestVisit = findLatestVisit(records);
    if (latestVisit && !findLatestSlot(records, pointId))
      changes.push(planPointSlots(services, latestVisit.id, [pointId]));
    return changes;
  });
}

/** Deletes the point and its readings. Its photos stay with the room. */
export function deletePoint(services: Services, jobId: string, pointId: string): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => [
    ...planPhotoUnlink(records.photos, 'pointId', pointId),
    planDelete(
      'moistureReadings',
      records.moistureReadings.filter((reading) => reading.pointId === pointId),
    ),
    planDelete('points', [{ id: pointId }]),
  ]);
}

function planPointUpdate(id: string, values: Partial<MoisturePoint>): Change {
  return { type: 'update', table: 'points', id, values };
}

function findLatestSlot(records: JobRecords, pointId: string): MoistureReading | undefined {
  const visitId = findLatestVisit(records)?.id;
  return records.moistureReadings.find(
    (reading) => reading.pointId === pointId && reading.visitId === visitId,
  );
}
