/** Writes of the values typed during a visit. Each rejects if its row is gone, so "Saved" is never false. */
import type { EquipmentValues, MoistureValues, VisitDetailValues } from '@/domain/input/row-rules';
import { type AirValues, computeGpp } from '@/domain/log/air';

import { requireRow } from './changes';
import type { Services } from './container';

export function saveAirReading(
  services: Services,
  jobId: string,
  id: string,
  values: AirValues,
): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    requireRow(records.airReadings, id, 'reading');
    const computedGpp = computeGpp(values, records.job.altitudeFt);
    return [{ type: 'update', table: 'airReadings', id, values: { ...values, computedGpp } }];
  });
}

export function saveMoistureReading(
  services: Services,
  jobId: string,
  id: string,
  values: MoistureValues,
): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    requireRow(records.moistureReadings, id, 'reading');
    return [{ type: 'update', table: 'moistureReadings', id, values }];
  });
}

export function saveEquipmentCount(
  services: Services,
  jobId: string,
  id: string,
  values: EquipmentValues,
): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    requireRow(records.equipmentCounts, id, 'equipment count');
    return [{ type: 'update', table: 'equipmentCounts', id, values }];
  });
}

export function saveVisitDetails(
  services: Services,
  jobId: string,
  id: string,
  values: VisitDetailValues,
): Promise<void> {
  return services.jobStore.changeJob(jobId, (records) => {
    requireRow(records.visits, id, 'visit');
    return [{ type: 'update', table: 'visits', id, values }];
  });
}
