import type { RoomFields } from '@/domain/input/form-schemas';
import { selectRoomRows } from '@/domain/log/reading-rows';
import type { Zone } from '@/types/records';

import { getNextSortOrder, planDelete, planPhotoUnlink, planReadingsDelete } from './changes';
import type { Services } from './container';
import type { Change } from './ports/repository';
import { findLatestVisit, planRoomSlots } from './visit-slots';

export const FIRST_ZONE_NAME = 'Zone 1';

/** Creates a first zone when `fields.zoneId` is empty, and adds the room to the latest visit. Returns its id. */
export async function createRoom(services: Services, jobId: string, fields: RoomFields): Promise<string> {
  const roomId = services.createId();
  await services.jobStore.changeJob(jobId, (records) => {
    const changes: Change[] = [];
    let zoneId = fields.zoneId || records.zones[0]?.id;
    if (!zoneId) {
      const zone: Zone = { id: services.createId(), jobId, name: FIRST_ZONE_NAME, notes: null, sortOrder: 0 };
      changes.push({ type: 'insert', table: 'zones', rows: [zone] });
      zoneId = zone.id;
    }
    const room = { id: roomId, jobId, ...fields, zoneId, sortOrder: getNextSortOrder(records.rooms) };
    changes.push({ type: 'insert', table: 'rooms', rows: [room] });
    const latestVisit = findLatestVisit(records);
    if (latestVisit) changes.push(...planRoomSlots(services, latestVisit.id, [roomId], []));
    return changes;
  });
  return roomId;
}

export function updateRoom(
  services: Services,
  jobId: string,
  roomId: string,
  fields: RoomFields,
): Promise<void> {
  return services.jobStore.changeJob(jobId, () => [
    { type: 'update', table: 'rooms', id: roomId, values: fields },
  ]);
}

/** Deletes the room with its points and readings. Its photos stay with the job. */
export function deleteRoom(services: Services, jobId: string, roomId: string): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    const points = records.points.filter((point) => point.roomId === roomId);
    return [
      ...points.flatMap((point) => planPhotoUnlink(records.photos, 'pointId', point.id)),
      ...planPhotoUnlink(records.photos, 'roomId', roomId),
      ...planReadingsDelete(selectRoomRows(records, roomId)),
      planDelete('points', points),
      planDelete('rooms', [{ id: roomId }]),
    ];
  });
}
