/** Blank reading rows ("slots"), which record that a room or point belongs to a visit. */
import { maxBy } from 'es-toolkit';

import {
  type AirLocation,
  type AirReading,
  type JobRecords,
  ROOM_AIR_LOCATIONS,
  SITE_AIR_LOCATIONS,
  type Visit,
} from '@/types/records';

import type { Services } from './container';
import type { Change } from './ports/repository';

export function findLatestVisit(records: JobRecords): Visit | undefined {
  return maxBy(records.visits, (visit) => visit.seq);
}

/** `previousAir` supplies each row's kind of second input, and never its values. */
export function planSiteSlots(services: Services, visitId: string, previousAir: AirReading[]): Change {
  const rows = SITE_AIR_LOCATIONS.map((location) =>
    createAirSlot(services, visitId, null, location, previousAir),
  );
  return { type: 'insert', table: 'airReadings', rows };
}

export function planRoomSlots(
  services: Services,
  visitId: string,
  roomIds: string[],
  previousAir: AirReading[],
): Change[] {
  const airRows = roomIds.flatMap((roomId) =>
    ROOM_AIR_LOCATIONS.map((location) => createAirSlot(services, visitId, roomId, location, previousAir)),
  );
  const equipmentRows = roomIds.map((roomId) => ({
    id: services.createId(),
    visitId,
    roomId,
    dehus: null,
    airMovers: null,
    airScrubbers: null,
  }));
  return [
    { type: 'insert', table: 'airReadings', rows: airRows },
    { type: 'insert', table: 'equipmentCounts', rows: equipmentRows },
  ];
}

export function planPointSlots(services: Services, visitId: string, pointIds: string[]): Change {
  const rows = pointIds.map((pointId) => ({ id: services.createId(), visitId, pointId, value: null }));
  return { type: 'insert', table: 'moistureReadings', rows };
}

function createAirSlot(
  services: Services,
  visitId: string,
  roomId: string | null,
  location: AirLocation,
  previousAir: AirReading[],
): AirReading {
  const previous = previousAir.find((reading) => reading.roomId === roomId && reading.location === location);
  return {
    id: services.createId(),
    visitId,
    roomId,
    location,
    inputKind: previous?.inputKind ?? 'rh',
    dryBulbF: null,
    inputValue: null,
    computedGpp: null,
  };
}
