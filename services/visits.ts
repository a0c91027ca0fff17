import { sortBy } from 'es-toolkit';

import { createTimestamp, getEpochMs } from '@/domain/dates';
import { selectVisitRows } from '@/domain/log/reading-rows';
import type { Timestamp, Visit } from '@/types/records';

import { planDelete, planPhotoUnlink, planReadingsDelete } from './changes';
import type { Services } from './container';
import type { Change } from './ports/repository';
import { findLatestVisit, planPointSlots, planRoomSlots, planSiteSlots } from './visit-slots';

/** Creates a visit with a blank row for every room and unarchived point. Returns its id. */
export async function createVisit(
  services: Services,
  jobId: string,
  visitedAt: Timestamp = createTimestamp(new Date()),
): Promise<string> {
  const visitId = services.createId();
  await services.jobStore.changeJob(jobId, (records) => {
    const visit: Visit = {
      id: visitId,
      jobId,
      visitedAt,
      technician: null,
      notes: null,
      seq: records.visits.length + 1,
    };
    const previousVisitId = findLatestVisit(records)?.id;
    const previousAir = records.airReadings.filter((reading) => reading.visitId === previousVisitId);
    const roomIds = records.rooms.map((room) => room.id);
    const pointIds = records.points.filter((point) => !point.archived).map((point) => point.id);
    return [
      { type: 'insert', table: 'visits', rows: [visit] },
      ...planRenumbering([...records.visits, visit]),
      planSiteSlots(services, visitId, previousAir),
      ...planRoomSlots(services, visitId, roomIds, previousAir),
      planPointSlots(services, visitId, pointIds),
    ];
  });
  return visitId;
}

export function setVisitTime(
  services: Services,
  jobId: string,
  visitId: string,
  visitedAt: Timestamp,
): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => [
    { type: 'update', table: 'visits', id: visitId, values: { visitedAt } },
    ...planRenumbering(
      records.visits.map((visit) => (visit.id === visitId ? { ...visit, visitedAt } : visit)),
    ),
  ]);
}

/** Deletes the visit and its readings. Its photos stay with the job. */
export function deleteVisit(services: Services, jobId: string, visitId: string): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => [
    ...planPhotoUnlink(records.photos, 'visitId', visitId),
    ...planReadingsDelete(selectVisitRows(records, visitId)),
    planDelete('visits', [{ id: visitId }]),
    ...planRenumbering(records.visits.filter((visit) => visit.id !== visitId)),
  ]);
}

/** Numbers `visits` from 1 in time order. Visits at the same instant keep their relative order. */
function planRenumbering(visits: Visit[]): Change[] {
  return sortBy(visits, [(visit) => getEpochMs(visit.visitedAt), 'seq']).flatMap((visit, index): Change[] =>
    visit.seq === index + 1
      ? []
      : [{ type: 'update', table: 'visits', id: visit.id, values: { seq: index + 1 } }],
  );
}
