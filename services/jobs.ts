/** Creating, editing and deleting jobs. */
import { createTimestamp } from '@/domain/dates';
import type { JobFields } from '@/domain/input/form-schemas';
import { computeGpp } from '@/domain/log/air';
import type { AirReading, Job } from '@/types/records';

import type { Services } from './container';
import { deleteOrphanPhotoFiles } from './photos';
import type { Change } from './ports/repository';
import { DEFAULT_SETTINGS } from './settings-store';

/** Returns the new job's id. */
export async function createJob(services: Services, fields: JobFields): Promise<string> {
  const now = createTimestamp(new Date());
  const job: Job = {
    id: services.createId(),
    ...fields,
    status: 'active',
    completedAt: null,
    createdAt: now,
    updatedAt: now,
  };
  await services.repository.applyChanges([{ type: 'insert', table: 'jobs', rows: [job] }]);
  return job.id;
}

export function updateJob(services: Services, jobId: string, fields: JobFields): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => [
    { type: 'update', table: 'jobs', id: jobId, values: fields },
    ...(fields.altitudeFt === records.job.altitudeFt
      ? []
      : planGppUpdates(records.airReadings, fields.altitudeFt)),
  ]);
}

export async function deleteJob(services: Services, jobId: string): Promise<void> {
  await services.jobStore.deleteJobRecords(jobId);
  await deleteUnreferencedFiles(services);
}

export async function deleteAllData(services: Services): Promise<void> {
  await services.jobStore.deleteAllRecords();
  services.settingsStore.state.setState(DEFAULT_SETTINGS);
  await deleteUnreferencedFiles(services);
}

/** Exports go too, because the last one may be a copy of what was just deleted. */
async function deleteUnreferencedFiles(services: Services): Promise<void> {
  await deleteOrphanPhotoFiles(services);
  await services.fileSharer.deleteExportedFiles();
}

function planGppUpdates(readings: AirReading[], altitudeFt: number): Change[] {
  return readings.flatMap((reading): Change[] => {
    const computedGpp = computeGpp(reading, altitudeFt);
    if (computedGpp === reading.computedGpp) return [];
    return [{ type: 'update', table: 'airReadings', id: reading.id, values: { computedGpp } }];
  });
}
