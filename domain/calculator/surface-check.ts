/** A surface temperature's margin above the dew point. */
import type { Condition } from '@/domain/psychrometrics';
import { formatNumber, subtractRounded } from '@/domain/units/numbers';
import { convertToDisplay, UNITS } from '@/domain/units/units';
import type { UnitSystem } from '@/types/records';

interface SurfaceCheck {
  willCondense: boolean;
  message: string;
}

export function checkSurface(surfaceF: number, condition: Condition, unitSystem: UnitSystem): SurfaceCheck {
  if (condition.dewPoint === null) {
    return { willCondense: false, message: 'This air holds no water, so nothing can condense.' };
  }
  const unit = UNITS[unitSystem].temperature;
  const margin = subtractRounded(
    convertToDisplay(surfaceF, unit),
    convertToDisplay(condition.dewPoint, unit),
    unit.decimals,
  );
  const distance = `${formatNumber(Math.abs(margin), unit.decimals)} ${unit.symbol}`;
  if (margin > 0) return { willCondense: false, message: `${distance} above the dew point.` };
  const position = margin === 0 ? 'At the dew point' : `${distance} below the dew point`;
  return { willCondense: true, message: `${position}. Water will condense on this surface.` };
}
