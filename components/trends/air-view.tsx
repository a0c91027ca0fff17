import { type ReactNode, useMemo, useState } from 'react';

import { Columns } from '@/components/shared/columns';
import { ScrollBody } from '@/components/shared/scroll-body';
import { useSettings } from '@/contexts/settings';
import { buildAirTrend } from '@/domain/trends/air-trend';
import { formatAltitude, getPropertyLabel } from '@/domain/units/air-properties';
import { UNITS } from '@/domain/units/units';
import { useLayout } from '@/hooks/use-layout';

import { AirCard } from './air-card';
import type { TrendViewProps } from './trend-view-props';

export function AirView({ log, rooms, roomId, showsTable }: TrendViewProps): ReactNode {
  const { unitSystem } = useSettings();
  const { isWide } = useLayout();
  const lastIndex = log.visits.length - 1;
  const [chosenIndex, setChosenIndex] = useState(lastIndex);
  const trend = useMemo(() => buildAirTrend(log, rooms, unitSystem), [log, rooms, unitSystem]);
  const depressionSeries = useMemo(() => [trend.depression], [trend]);

  const sharedProps = {
    visits: log.visits,
    roomId,
    showsTable,
    selectedIndex: Math.min(chosenIndex, lastIndex),
    onSelect: setChosenIndex,
  };
  return (
    <ScrollBody>
      <Columns
        left={
          <AirCard
            title={getPropertyLabel('humidityRatio', unitSystem)}
            note={formatAltitude(log.job.altitudeFt, unitSystem)}
            emptyMessage="Log a dry bulb and a humidity reading under Atmospheric in a visit to see this chart."
            chartHeight={isWide ? 320 : 210}
            seriesList={trend.locations}
            {...sharedProps}
          />
        }
        right={
          <AirCard
            title="Grain depression"
            note={`Affected − outlet, ${UNITS[unitSystem].humidityRatio.symbol}`}
            emptyMessage="Log a room’s affected air and its dehumidifier outlet at the same visit to see this chart."
            chartHeight={isWide ? 320 : 130}
            seriesList={depressionSeries}
            {...sharedProps}
          />
        }
      />
    </ScrollBody>
  );
}
