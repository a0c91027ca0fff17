/** The CSV export: moisture, atmospheric and equipment sections. docs/exports.md lists the columns. */
import Papa from 'papaparse';

import { AIR_LOCATION_LABELS, INPUT_KIND_LABELS } from '@/constants/labels';
import { formatDate } from '@/domain/dates';
import { getAirCondition, getGrainDepression } from '@/domain/log/air';
import { getZoneName } from '@/domain/log/descriptions';
import { getStanding } from '@/domain/log/goals';
import { type AirProperty, getPropertyUnit, getPropertyValue } from '@/domain/units/air-properties';
import { formatEntry, getInputUnit, type Unit, UNITS } from '@/domain/units/units';
import {
  type AirReading,
  EQUIPMENT_TYPES,
  type Room,
  ROOM_AIR_LOCATIONS,
  SITE_AIR_LOCATIONS,
  type UnitSystem,
} from '@/types/records';

import type { Report } from './report';

type Row = (string | number | boolean | null)[];

const NEWLINE = '\r\n';
/** Papa Parse's own pattern misses text that has a line break. It applies to strings only, so numbers stay numbers. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const LEADING_COLUMNS = ['job', 'zone', 'room', 'visit date'];
const MOISTURE_COLUMNS = ['point', 'material', 'goal', 'value', 'atGoal'];
const EQUIPMENT_COLUMNS = ['dehumidifiers', 'air movers', 'air scrubbers'];
const DERIVED_COLUMNS: [AirProperty, string][] = [
  ['rh', 'relative humidity'],
  ['humidityRatio', 'humidity ratio'],
  ['dewPoint', 'dew point'],
  ['wetBulb', 'wet bulb'],
  ['vaporPressure', 'vapor pressure'],
  ['enthalpy', 'enthalpy'],
  ['specificVolume', 'specific volume'],
  ['vpd', 'vapor pressure deficit'],
];

/** Yields the file's text a room at a time, so that the caller can keep the screen responsive. */
export function* generateCsvChunks(report: Report): Generator<string> {
  const { log, unitSystem } = report;
  const visits = log.visits.map((visit) => ({
    id: visit.id,
    date: formatDate(visit.visitedAt, 'isoDateTime'),
  }));

  function formatRoomRows(room: Room | null, listRows: (visitId: string) => Row[]): string {
    const zoneName = room && getZoneName(log, room);
    return formatRows(
      visits.flatMap((visit) =>
        listRows(visit.id).map((row) => [log.job.name, zoneName, room?.name ?? null, visit.date, ...row]),
      ),
    );
  }

  yield Papa.BYTE_ORDER_MARK + formatRows([[...LEADING_COLUMNS, ...MOISTURE_COLUMNS]]);
  for (const room of log.rooms)
    yield formatRoomRows(room, (visitId) => listMoistureRows(report, room, visitId));

  yield NEWLINE + formatRows([[...LEADING_COLUMNS, ...listAirColumns(unitSystem)]]);
  for (const room of [null, ...log.rooms])
    yield formatRoomRows(room, (visitId) => listAirRows(report, room, visitId));

  yield NEWLINE + formatRows([[...LEADING_COLUMNS, ...EQUIPMENT_COLUMNS]]);
  for (const room of log.rooms)
    yield formatRoomRows(room, (visitId) => listEquipmentRows(report, room, visitId));
}

function formatRows(rows: Row[]): string {
  return rows.length === 0
    ? ''
    : Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PREFIX }) + NEWLINE;
}

function listMoistureRows({ log }: Report, room: Room, visitId: string): Row[] {
  return log.getRoomPoints(room.id).map((point) => {
    const value = log.getMoistureReading(visitId, point.id)?.value ?? null;
    const isAtGoal = value === null ? null : getStanding(value, point.goalValue) === 'atGoal';
    return [point.label, point.material, point.goalValue, value, isAtGoal];
  });
}

function listEquipmentRows({ log }: Report, room: Room, visitId: string): Row[] {
  const counts = log.getEquipmentCount(visitId, room.id);
  return counts ? [EQUIPMENT_TYPES.map((type) => counts[type])] : [];
}

function listAirColumns(unitSystem: UnitSystem): string[] {
  const units = UNITS[unitSystem];
  return [
    'location',
    `dry bulb (${units.temperature.symbol})`,
    'input',
    'input value',
    'input unit',
    ...DERIVED_COLUMNS.map(([property, name]) => `${name} (${getPropertyUnit(property, unitSystem).symbol})`),
    `grain depression (${units.humidityRatio.symbol})`,
    `altitude (${units.altitude.symbol})`,
  ];
}

function listAirRows(report: Report, room: Room | null, visitId: string): Row[] {
  return (room ? ROOM_AIR_LOCATIONS : SITE_AIR_LOCATIONS).flatMap((location) => {
    const reading = report.log.getAirReading(visitId, location, room?.id ?? null);
    return reading ? [createAirRow(report, reading)] : [];
  });
}

function createAirRow({ log, unitSystem }: Report, reading: AirReading): Row {
  const { altitudeFt } = log.job;
  const units = UNITS[unitSystem];
  const inputUnit = getInputUnit(reading.inputKind, unitSystem);
  const condition = getAirCondition(reading, altitudeFt);
  const affectedReading =
    reading.location === 'dehuOutlet'
      ? log.getAirReading(reading.visitId, 'affected', reading.roomId)
      : undefined;
  return [
    AIR_LOCATION_LABELS[reading.location],
    getTypedValue(reading.dryBulbF, units.temperature),
    INPUT_KIND_LABELS[reading.inputKind],
    getTypedValue(reading.inputValue, inputUnit),
    inputUnit.symbol,
    ...DERIVED_COLUMNS.map(([property]) => getPropertyValue(condition, property, unitSystem)),
    getGrainDepression(getAirCondition(affectedReading, altitudeFt), condition, unitSystem),
    getTypedValue(altitudeFt, units.altitude),
  ];
}

function getTypedValue(storedValue: number | null, unit: Unit): number | null {
  return storedValue === null ? null : Number(formatEntry(storedValue, unit));
}
