import { type ReactNode, useMemo, useState } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { PRIMARY_LINE_STYLE } from '@/domain/charts/line-styles';
import type { TrendData } from '@/domain/charts/trend-chart';
import { describeStandings, describeVisit } from '@/domain/log/descriptions';
import { countStandingsByVisit } from '@/domain/trends/overview';
import { summarizeSeries } from '@/domain/trends/series';

import { TrendChartView } from './trend-chart-view';
import type { TrendViewProps } from './trend-view-props';
import { VisitGrid } from './visit-grid';
import { VisitLink } from './visit-link';

const TITLE = 'Points at goal';
const CHART_HEIGHT = 140;

export function GoalProgressCard({ log, rooms, roomId, showsTable }: TrendViewProps): ReactNode {
  const { visits } = log;
  const [chosenIndex, setChosenIndex] = useState(visits.length - 1);
  const { counts, data, summary } = useMemo(() => {
    const visitCounts = countStandingsByVisit(
      log,
      rooms.flatMap((room) => log.getRoomPoints(room.id)),
    );
    const values = visitCounts.map((count) => (count.total === count.noReading ? null : count.atGoal));
    const chartData: TrendData = {
      visits: log.visits,
      lines: [{ style: { ...PRIMARY_LINE_STYLE, color: 'atGoal' }, values }],
      countTotal: visitCounts.at(-1)?.total,
    };
    return {
      counts: visitCounts,
      data: chartData,
      summary: `${summarizeSeries(TITLE, values, log.visits)}.`,
    };
  }, [log, rooms]);

  const selectedIndex = Math.min(chosenIndex, visits.length - 1);
  const visit = visits[selectedIndex];
  const selectedCount = counts[selectedIndex];
  if (!visit || !selectedCount || counts.every((count) => count.total === count.noReading)) {
    return (
      <Card title={TITLE} className="grow">
        <AppText color="muted">Log moisture readings in a visit to see this chart.</AppText>
      </Card>
    );
  }
  if (showsTable) {
    const cells = counts.map((count) => ({ text: String(count.atGoal), detail: `of ${count.total}` }));
    return (
      <Card title={TITLE} className="grow">
        <VisitGrid visits={visits} rows={[{ key: 'atGoal', label: TITLE, cells }]} />
      </Card>
    );
  }
  return (
    <Card title={TITLE} className="grow pb-1">
      <TrendChartView
        data={data}
        height={CHART_HEIGHT}
        summary={summary}
        readout={`${describeVisit(visit)}, ${describeStandings(selectedCount)}`}
        selectedIndex={selectedIndex}
        onSelect={setChosenIndex}
      />
      <VisitLink
        visit={visit}
        roomId={roomId}
        valueText={`${selectedCount.atGoal} of ${selectedCount.total}`}
      />
    </Card>
  );
}
