/** Air moisture and grain depression per visit, in display units, for the Trends screen and the report. */
import { mean } from 'es-toolkit';

import { AIR_LOCATION_LABELS } from '@/constants/labels';
import { getAirCondition, getGrainDepression } from '@/domain/log/air';
import type { JobLog } from '@/domain/log/job-log';
import type { Condition } from '@/domain/psychrometrics';
import { getPropertyValue } from '@/domain/units/air-properties';
import { formatCount, roundNumber } from '@/domain/units/numbers';
import { UNITS } from '@/domain/units/units';
import type { AirLocation, Room, UnitSystem, Visit } from '@/types/records';

export type AirSeriesKey = AirLocation | 'depression';

export interface AirSample {
  /** Rounded as displayed; the mean when several rooms were read; null when none was. */
  value: number | null;
  /** How many rooms `value` is the mean of. */
  readCount: number;
  /** How many rooms belonged to the visit. */
  roomCount: number;
}

export interface AirSeries {
  key: AirSeriesKey;
  label: string;
  /** One per visit. */
  samples: AirSample[];
}

interface AirTrend {
  locations: AirSeries[];
  depression: AirSeries;
}

const LOCATION_ORDER: AirLocation[] = ['affected', 'outside', 'unaffected', 'dehuOutlet'];

export function buildAirTrend(log: JobLog, rooms: Room[], unitSystem: UnitSystem): AirTrend {
  const visitSamples = log.visits.map((visit) => sampleVisit(log, visit, rooms, unitSystem));
  const createSeries = (key: AirSeriesKey, label: string): AirSeries => ({
    key,
    label,
    samples: visitSamples.map((samples) => samples[key]),
  });
  return {
    locations: LOCATION_ORDER.map((location) => createSeries(location, AIR_LOCATION_LABELS[location])),
    depression: createSeries('depression', 'Grain depression'),
  };
}

export function listSeriesValues(series: AirSeries): (number | null)[] {
  return series.samples.map((sample) => sample.value);
}

export function hasReadings(series: AirSeries): boolean {
  return series.samples.some((sample) => sample.value !== null);
}

/** True for a mean that lacks at least one room. */
export function isPartialMean(sample: AirSample): boolean {
  return sample.value !== null && sample.readCount < sample.roomCount;
}

/** `Mean of 4 rooms` or `Mean of 3 of 4 rooms`; null when the sample is not a mean. */
export function describeMean(sample: AirSample): string | null {
  if (sample.value === null || sample.roomCount < 2) return null;
  const rooms = formatCount(sample.roomCount, 'room');
  return isPartialMean(sample) ? `Mean of ${sample.readCount} of ${rooms}` : `Mean of ${rooms}`;
}

function sampleVisit(
  log: JobLog,
  visit: Visit,
  rooms: Room[],
  unitSystem: UnitSystem,
): Record<AirSeriesKey, AirSample> {
  const getCondition = (location: AirLocation, roomId: string | null): Condition | null =>
    getAirCondition(log.getAirReading(visit.id, location, roomId), log.job.altitudeFt);
  const getMoisture = (condition: Condition | null): number | null =>
    getPropertyValue(condition, 'humidityRatio', unitSystem);

  function averageValues(values: (number | null)[]): AirSample {
    const readValues = values.filter((value) => value !== null);
    const value =
      readValues.length === 0
        ? null
        : roundNumber(mean(readValues), UNITS[unitSystem].humidityRatio.decimals);
    return { value, readCount: readValues.length, roomCount: values.length };
  }

  const roomAir = rooms
    .filter((room) => log.getAirReading(visit.id, 'affected', room.id))
    .map((room) => ({
      affected: getCondition('affected', room.id),
      outlet: getCondition('dehuOutlet', room.id),
    }));
  return {
    outside: averageValues([getMoisture(getCondition('outside', null))]),
    unaffected: averageValues([getMoisture(getCondition('unaffected', null))]),
    affected: averageValues(roomAir.map((air) => getMoisture(air.affected))),
    dehuOutlet: averageValues(roomAir.map((air) => getMoisture(air.outlet))),
    depression: averageValues(roomAir.map((air) => getGrainDepression(air.affected, air.outlet, unitSystem))),
  };
}
