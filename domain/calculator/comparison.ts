/** The Compare screen's one-sentence result. */
import { upperFirst } from 'es-toolkit';

import { AIR_LOCATION_LABELS } from '@/constants/labels';
import type { Condition } from '@/domain/psychrometrics';
import { subtractProperty } from '@/domain/units/air-properties';
import { formatNumber } from '@/domain/units/numbers';
import { UNITS } from '@/domain/units/units';
import type { AirLocation, UnitSystem } from '@/types/records';

export interface ComparedAir {
  letter: 'A' | 'B';
  location: AirLocation | null;
  condition: Condition | null;
}

/** Null until both sides are valid. */
export function describeComparison(
  sideA: ComparedAir,
  sideB: ComparedAir,
  unitSystem: UnitSystem,
): string | null {
  const difference = subtractProperty(sideB.condition, sideA.condition, 'humidityRatio', unitSystem);
  if (difference === null) return null;

  const getName = (side: ComparedAir): string =>
    side.location && sideA.location !== sideB.location
      ? `${AIR_LOCATION_LABELS[side.location].toLowerCase()} air`
      : side.letter;
  if (difference === 0) return upperFirst(`${getName(sideA)} and ${getName(sideB)} hold the same moisture`);

  const [drierSide, wetterSide] = difference < 0 ? [sideB, sideA] : [sideA, sideB];
  const unit = UNITS[unitSystem].humidityRatio;
  const amount = `${formatNumber(Math.abs(difference), unit.decimals)} ${unit.symbol}`;
  return upperFirst(`${getName(drierSide)} is drier than ${getName(wetterSide)} by ${amount}`);
}
