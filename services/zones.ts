import type { ZoneFields } from '@/domain/input/form-schemas';

import { getNextSortOrder, planDelete } from './changes';
import type { Services } from './container';
import { UserFacingError } from './errors';

export function createZone(services: Services, jobId: string, fields: ZoneFields): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => [
    {
      type: 'insert',
      table: 'zones',
      rows: [{ id: services.createId(), jobId, ...fields, sortOrder: getNextSortOrder(records.zones) }],
    },
  ]);
}

export function updateZone(
  services: Services,
  jobId: string,
  zoneId: string,
  fields: ZoneFields,
): Promise<void> {
  return services.jobStore.changeJob(jobId, () => [
    { type: 'update', table: 'zones', id: zoneId, values: fields },
  ]);
}

export function deleteZone(services: Services, jobId: string, zoneId: string): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    if (records.rooms.some((room) => room.zoneId === zoneId)) {
      throw new UserFacingError('Move or delete this zone’s rooms first.');
    }
    return [planDelete('zones', [{ id: zoneId }])];
  });
}
