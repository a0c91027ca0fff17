import { xor } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { PARTIAL_MEAN_NOTE } from '@/constants/labels';
import { useSettings } from '@/contexts/settings';
import { createAirData } from '@/domain/charts/trend-chart';
import { describeVisit } from '@/domain/log/descriptions';
import { getAirReadout } from '@/domain/trends/air-readout';
import {
  type AirSeries,
  type AirSeriesKey,
  hasReadings,
  isPartialMean,
  listSeriesValues,
} from '@/domain/trends/air-trend';
import { summarizeSeries } from '@/domain/trends/series';
import { formatNumber } from '@/domain/units/numbers';
import { UNITS } from '@/domain/units/units';
import type { Visit } from '@/types/records';

import { LegendRow } from './legend-row';
import { TrendChartView } from './trend-chart-view';
import { type GridRow, VisitGrid } from './visit-grid';
import { VisitLink } from './visit-link';

interface AirCardProps {
  title: string;
  note: string;
  emptyMessage: string;
  chartHeight: number;
  /** Must be memoized. */
  seriesList: AirSeries[];
  visits: Visit[];
  roomId: string | null;
  showsTable: boolean;
  selectedIndex: number;
  onSelect: (visitIndex: number) => void;
}

export function AirCard(props: AirCardProps): ReactNode {
  const { title, note, emptyMessage, seriesList, showsTable } = props;
  const Content = showsTable ? AirTable : AirChart;
  return (
    <Card title={title} note={note} className="pb-1">
      {seriesList.some(hasReadings) ? (
        <Content {...props} />
      ) : (
        <AppText color="muted" className="pb-2.5">
          {emptyMessage}
        </AppText>
      )}
    </Card>
  );
}

function AirChart({
  title,
  chartHeight,
  seriesList,
  visits,
  roomId,
  selectedIndex,
  onSelect,
}: AirCardProps): ReactNode {
  const { unitSystem } = useSettings();
  const [hiddenKeys, setHiddenKeys] = useState<AirSeriesKey[]>([]);
  const { data, summary } = useMemo(() => {
    const shownSeries = seriesList.filter((series) => !hiddenKeys.includes(series.key));
    const clauses = shownSeries.map((series) =>
      summarizeSeries(series.label, listSeriesValues(series), visits),
    );
    return { data: createAirData(visits, shownSeries), summary: `${title} chart: ${clauses.join('; ')}.` };
  }, [seriesList, hiddenKeys, visits, title]);

  const visit = visits[selectedIndex];
  if (!visit) return null;
  const readouts = seriesList.map((series) => getAirReadout(series, selectedIndex, unitSystem));
  return (
    <>
      <TrendChartView
        data={data}
        height={chartHeight}
        summary={summary}
        readout={[describeVisit(visit), ...readouts.map((readout) => readout.spokenText)].join('. ')}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
      />
      <VisitLink visit={visit} roomId={roomId} />
      {readouts.map((readout) => (
        <LegendRow
          key={readout.key}
          readout={readout}
          isHidden={hiddenKeys.includes(readout.key)}
          onToggle={readouts.length > 1 ? () => setHiddenKeys(xor(hiddenKeys, [readout.key])) : undefined}
        />
      ))}
      {seriesList.some((series) => series.samples.some(isPartialMean)) && (
        <AppText variant="label" color="muted" className="pb-2.5">
          {PARTIAL_MEAN_NOTE}
        </AppText>
      )}
    </>
  );
}

function AirTable({ seriesList, visits }: AirCardProps): ReactNode {
  const { decimals } = UNITS[useSettings().unitSystem].humidityRatio;
  const rows = seriesList.map(({ key, label, samples }): GridRow => ({
    key,
    label: samples.some((sample) => sample.roomCount > 1) ? `${label} (mean)` : label,
    cells: samples.map((sample) => ({
      text: formatNumber(sample.value, decimals),
      detail:
        sample.value !== null && sample.roomCount > 1
          ? `${sample.readCount} of ${sample.roomCount}`
          : undefined,
    })),
  }));
  return (
    <View className="pb-2.5">
      <VisitGrid visits={visits} rows={rows} />
    </View>
  );
}
