import { compact } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';

import { Card } from '@/components/shared/card';
import { createCardRows } from '@/components/shared/card-rows';
import { ElementList } from '@/components/shared/element-list';
import { describeGoal, describeStandings, getRoomLabel } from '@/domain/log/descriptions';
import { countPointStandings } from '@/domain/log/goals';
import type { JobLog } from '@/domain/log/job-log';
import { listReadingCells } from '@/domain/trends/material-trend';
import { listFacts } from '@/domain/trends/overview';
import { useLayout } from '@/hooks/use-layout';
import type { Room } from '@/types/records';

import { FactsCard } from './facts-card';
import { GoalProgressCard } from './goal-progress-card';
import type { TrendViewProps } from './trend-view-props';
import { VisitGrid } from './visit-grid';

export function OverviewView(props: TrendViewProps): ReactNode {
  const { log, rooms, roomId } = props;
  const { isWide } = useLayout();
  const facts = useMemo(() => listFacts(log, rooms), [log, rooms]);
  const summaryRows = createCardRows(
    [<GoalProgressCard key="progress" {...props} />, <FactsCard key="facts" facts={facts} />],
    isWide,
  );
  const grids = rooms
    .filter((room) => log.getRoomPoints(room.id).length > 0)
    .map((room) => <RoomGridCard key={room.id} log={log} room={room} />);
  return <ElementList key={roomId} elements={[...summaryRows, ...grids]} />;
}

function RoomGridCard({ log, room }: { log: JobLog; room: Room }): ReactNode {
  const points = log.getRoomPoints(room.id);
  const rows = points.map((point) => ({
    key: point.id,
    label: point.label,
    detail: compact([point.archived && 'Archived', describeGoal(point.goalValue)]).join(' · '),
    cells: listReadingCells(log, point),
  }));
  return (
    <Card
      title={getRoomLabel(log, room)}
      note={describeStandings(countPointStandings(log, points))}
      className="mb-2.5"
    >
      <VisitGrid visits={log.visits} rows={rows} />
    </Card>
  );
}
