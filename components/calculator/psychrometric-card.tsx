import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { Card } from '@/components/shared/card';
import { ChartShapes } from '@/components/shared/chart-shapes';
import { useSettings } from '@/contexts/settings';
import {
  buildPsychrometricChart,
  getAxisLimits,
  type PsychrometricChart,
} from '@/domain/charts/psychrometric-chart';
import type { Shape } from '@/domain/charts/scene';
import type { Condition } from '@/domain/psychrometrics';
import { formatPropertyWithUnit } from '@/domain/units/air-properties';
import { spellOutUnits, UNITS } from '@/domain/units/units';
import { useChartSize } from '@/hooks/use-chart-size';
import { useLayout } from '@/hooks/use-layout';

interface PsychrometricCardProps {
  /** The conditions that the axes must hold. */
  conditions: Condition[];
  altitudeFt: number;
  buildMarkers: (chart: PsychrometricChart) => Shape[];
}

export function PsychrometricCard({
  conditions,
  altitudeFt,
  buildMarkers,
}: PsychrometricCardProps): ReactNode {
  const { unitSystem } = useSettings();
  const { size, height, onLayout } = useChartSize(useLayout().isWide ? 380 : 176);
  const { minTemperature, maxTemperature, maxMoisture } = getAxisLimits(conditions, unitSystem);
  const chart = useMemo(
    () =>
      size &&
      buildPsychrometricChart({ minTemperature, maxTemperature, maxMoisture }, altitudeFt, unitSystem, size),
    [minTemperature, maxTemperature, maxMoisture, altitudeFt, unitSystem, size],
  );

  const units = UNITS[unitSystem];
  const pointDescriptions = conditions.map(
    (condition) =>
      `A point at ${formatPropertyWithUnit(condition, 'dryBulb', unitSystem)} and ${formatPropertyWithUnit(condition, 'humidityRatio', unitSystem)}`,
  );
  return (
    <Card title="On the chart" note={`${units.humidityRatio.symbol} by dry bulb ${units.temperature.symbol}`}>
      <View
        accessible
        role="img"
        aria-label={spellOutUnits(['Psychrometric chart', ...pointDescriptions].join('. '))}
        onLayout={onLayout}
        style={{ height }}
      >
        {chart && (
          <Svg width={chart.width} height={chart.height}>
            <ChartShapes shapes={chart.shapes} />
            <ChartShapes shapes={buildMarkers(chart)} />
          </Svg>
        )}
      </View>
    </Card>
  );
}
