/** The reading rows that belong to a visit or a room. */
import { EQUIPMENT_TYPES, type JobRecords } from '@/types/records';

export type ReadingRows = Pick<JobRecords, 'airReadings' | 'moistureReadings' | 'equipmentCounts'>;

export function selectVisitRows(records: JobRecords, visitId: string): ReadingRows {
  return {
    airReadings: records.airReadings.filter((row) => row.visitId === visitId),
    moistureReadings: records.moistureReadings.filter((row) => row.visitId === visitId),
    equipmentCounts: records.equipmentCounts.filter((row) => row.visitId === visitId),
  };
}

export function selectRoomRows(records: JobRecords, roomId: string): ReadingRows {
  const pointIds = new Set(
    records.points.filter((point) => point.roomId === roomId).map((point) => point.id),
  );
  return {
    airReadings: records.airReadings.filter((row) => row.roomId === roomId),
    moistureReadings: records.moistureReadings.filter((row) => pointIds.has(row.pointId)),
    equipmentCounts: records.equipmentCounts.filter((row) => row.roomId === roomId),
  };
}

/** The number of rows that hold at least one typed value. */
export function countRecordedReadings(rows: ReadingRows): number {
  return (
    rows.airReadings.filter((row) => row.dryBulbF !== null || row.inputValue !== null).length +
    rows.moistureReadings.filter((row) => row.value !== null).length +
    rows.equipmentCounts.filter((row) => EQUIPMENT_TYPES.some((type) => row[type] !== null)).length
  );
}
