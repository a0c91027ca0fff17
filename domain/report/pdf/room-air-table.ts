import { NOT_APPLICABLE } from '@/constants/labels';
import { getAirCondition, getGrainDepression } from '@/domain/log/air';
import type { Report } from '@/domain/report/report';
import { formatProperty } from '@/domain/units/air-properties';
import { formatNumber } from '@/domain/units/numbers';
import { UNITS } from '@/domain/units/units';
import type { Room, Visit } from '@/types/records';

import { formatTemperatureAndRh } from './air-cells';
import { type Block, createHeadingBlock } from './blocks';
import { createWideTableBlocks, listVisitTitles } from './wide-table';

type RowKey =
  'affected' | 'affectedDewPoint' | 'affectedMoisture' | 'outlet' | 'outletMoisture' | 'depression';

export function createRoomAirBlocks(report: Report, room: Room, width: number): Block[] {
  const { log, unitSystem } = report;
  const { temperature, humidityRatio } = UNITS[unitSystem];
  const rows: { key: RowKey; label: string; isBold?: boolean }[] = [
    { key: 'affected', label: `Affected, ${temperature.symbol} / % RH` },
    { key: 'affectedDewPoint', label: `Affected, dew point ${temperature.symbol}` },
    { key: 'affectedMoisture', label: `Affected, ${humidityRatio.symbol}`, isBold: true },
    { key: 'outlet', label: `Dehumidifier outlet, ${temperature.symbol} / % RH` },
    { key: 'outletMoisture', label: `Dehumidifier outlet, ${humidityRatio.symbol}` },
    { key: 'depression', label: `Grain depression, ${humidityRatio.symbol}`, isBold: true },
  ];
  const visitTexts = log.visits.map((visit) => formatRoomAir(report, room, visit));
  const table = createWideTableBlocks({
    width,
    leadingColumns: [{ title: '', width: 180 }],
    seriesTitles: listVisitTitles(log.visits),
    trailingColumns: [],
    rows: rows.map(({ key, label, isBold }) => ({
      leading: [{ text: label, isBold }],
      series: visitTexts.map((texts) => (texts ? { text: texts[key], isBold } : NOT_APPLICABLE)),
      trailing: [],
    })),
  });
  return [createHeadingBlock('Air', width), ...table];
}

/** Null when the room did not belong to the visit. */
function formatRoomAir({ log, unitSystem }: Report, room: Room, visit: Visit): Record<RowKey, string> | null {
  const affectedReading = log.getAirReading(visit.id, 'affected', room.id);
  const outletReading = log.getAirReading(visit.id, 'dehuOutlet', room.id);
  if (!affectedReading && !outletReading) return null;
  const affected = getAirCondition(affectedReading, log.job.altitudeFt);
  const outlet = getAirCondition(outletReading, log.job.altitudeFt);
  return {
    affected: formatTemperatureAndRh(affectedReading, affected, unitSystem),
    affectedDewPoint: formatProperty(affected, 'dewPoint', unitSystem),
    affectedMoisture: formatProperty(affected, 'humidityRatio', unitSystem),
    outlet: formatTemperatureAndRh(outletReading, outlet, unitSystem),
    outletMoisture: formatProperty(outlet, 'humidityRatio', unitSystem),
    depression: formatNumber(
      getGrainDepression(affected, outlet, unitSystem),
      UNITS[unitSystem].humidityRatio.decimals,
    ),
  };
}
