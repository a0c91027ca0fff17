import { compact } from 'es-toolkit';

import { formatNumber, formatSignedNumber } from '@/domain/units/numbers';
import { UNITS } from '@/domain/units/units';
import type { UnitSystem } from '@/types/records';

import {
  type AirSeries,
  type AirSeriesKey,
  describeMean,
  isPartialMean,
  listSeriesValues,
} from './air-trend';
import { getChange } from './series';

/** One line's legend entry at one visit. */
export interface AirReadout {
  key: AirSeriesKey;
  label: string;
  valueText: string;
  changeText: string | null;
  meanText: string | null;
  isPartial: boolean;
  spokenText: string;
}

export function getAirReadout(series: AirSeries, visitIndex: number, unitSystem: UnitSystem): AirReadout {
  const { key, label } = series;
  const { decimals, spokenName } = UNITS[unitSystem].humidityRatio;
  const sample = series.samples[visitIndex] ?? { value: null, readCount: 0, roomCount: 0 };
  const change = getChange(listSeriesValues(series), visitIndex, decimals);
  const valueText = formatNumber(sample.value, decimals);
  const changeText = change === null ? null : formatSignedNumber(change, decimals);
  const meanText = describeMean(sample);
  const spokenValue = sample.value === null ? 'no reading' : `${valueText} ${spokenName}`;
  const spokenText = compact([label, spokenValue, changeText && `change ${changeText}`, meanText]).join(', ');
  return { key, label, valueText, changeText, meanText, isPartial: isPartialMean(sample), spokenText };
}
