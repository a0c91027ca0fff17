import type { AirProperty } from '@/domain/units/air-properties';

export type ResultProperty = Exclude<AirProperty, 'dryBulb'>;

export const RESULT_EXPLANATIONS: Record<ResultProperty, string> = {
  humidityRatio:
    'The weight of water the air is carrying. Heating or cooling the air does not change it, so it is the number to compare between outside, a room and a dehumidifier’s outlet.',
  rh: 'How close the air is to all the water it can hold at this temperature. Warming a room lowers it without removing any water.',
  dewPoint:
    'The temperature at which this air starts to drop its water. Any wall, pipe or window that cold or colder will sweat.',
  wetBulb:
    'How cool a soaked surface gets as this air blows over it. The further it is below the dry bulb, the more water the air can pick up.',
  vaporPressure:
    'How hard the water in the air pushes. Moisture moves from higher vapor pressure to lower, between rooms and through materials.',
  enthalpy:
    'The total heat in the air, counting the heat held in its water vapor. Evaporation draws on that heat.',
  specificVolume:
    'How much space a given weight of this air takes up. Use it to turn a machine’s airflow into the weight of air it moves.',
  vpd: 'Vapor pressure deficit: the gap between the vapor this air could hold and what it holds now. The bigger the gap, the harder the air pulls on a wet surface at the same temperature.',
};
