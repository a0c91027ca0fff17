import { compact, upperFirst } from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Badge, GoalBadge } from '@/components/shared/badge';
import { Card } from '@/components/shared/card';
import { IconButton } from '@/components/shared/icon-button';
import { STANDING_LABELS } from '@/constants/labels';
import { createPointData } from '@/domain/charts/trend-chart';
import { describeArchival, describeGoal, describeMaterial, describeVisit } from '@/domain/log/descriptions';
import { getStanding, listPointValues } from '@/domain/log/goals';
import type { JobLog } from '@/domain/log/job-log';
import {
  describeLatestChange,
  describePointStatus,
  listReadingCells,
  type PointTrend,
} from '@/domain/trends/material-trend';
import { summarizeSeries } from '@/domain/trends/series';
import { formatMeterValue } from '@/domain/units/numbers';
import type { MoisturePoint } from '@/types/records';

import { TrendChartView } from './trend-chart-view';
import { VisitGrid } from './visit-grid';
import { VisitLink } from './visit-link';

const CHART_HEIGHT = 128;

interface PointCardProps {
  log: JobLog;
  trend: PointTrend;
  showsTable: boolean;
  onEdit: () => void;
}

export function PointCard({ log, trend, showsTable, onEdit }: PointCardProps): ReactNode {
  const { point, status } = trend;
  const goalText = describeGoal(point.goalValue);
  const changeText = describeLatestChange(status);
  const trendText = compact([
    changeText && upperFirst(changeText),
    status.atGoalSince && !point.archived && describePointStatus(trend),
  ]).join(' · ');

  function renderReadings(): ReactNode {
    if (!status.latest)
      return (
        <AppText color="muted">{goalText}. Log a reading for this point in a visit to see its chart.</AppText>
      );
    if (!showsTable) return <PointChart log={log} point={point} />;
    return (
      <VisitGrid
        visits={log.visits}
        rows={[{ key: point.id, label: 'Reading', detail: goalText, cells: listReadingCells(log, point) }]}
      />
    );
  }

  return (
    <Card className="grow pb-2.5 pt-1">
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-2">
        <AppText role="heading" variant="heading" className="shrink grow basis-24 py-1">
          {point.label}
        </AppText>
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-2">
          {point.archived ? (
            <Badge label={describeArchival(point)} tone="muted" icon={Archive} />
          ) : (
            <GoalBadge standing={status.standing} />
          )}
          {status.latest && (
            <AppText isNumeric variant="title">
              {formatMeterValue(status.latest.value)}
            </AppText>
          )}
          {log.job.status === 'active' && (
            <View className="-mx-2.5">
              <IconButton label={`Edit goal, ${point.label}`} icon={Pencil} surface="card" onPress={onEdit} />
            </View>
          )}
        </View>
      </View>
      <AppText variant="label" color="muted" className="-mt-1.5 pb-2">
        {compact([describeMaterial(point), trendText]).join('\n')}
      </AppText>
      {renderReadings()}
    </Card>
  );
}

function PointChart({ log, point }: { log: JobLog; point: MoisturePoint }): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const data = useMemo(() => createPointData(log, point), [log, point]);
  const values = listPointValues(log, point.id);
  const visitIndex = Math.min(selectedIndex ?? Infinity, log.visits.length - 1);
  const visit = log.visits[visitIndex];
  if (!visit) return null;

  const value = values[visitIndex] ?? null;
  const standingLabel = STANDING_LABELS[getStanding(value, point.goalValue)];
  const valueText = value === null ? null : formatMeterValue(value);
  return (
    <>
      <TrendChartView
        data={data}
        height={CHART_HEIGHT}
        summary={`${summarizeSeries(point.label, values, log.visits)}, with a goal of ${formatMeterValue(point.goalValue)}.`}
        readout={compact([describeVisit(visit), valueText, standingLabel]).join(', ')}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {selectedIndex !== null && (
        <VisitLink visit={visit} roomId={point.roomId} valueText={valueText ?? standingLabel} />
      )}
    </>
  );
}
