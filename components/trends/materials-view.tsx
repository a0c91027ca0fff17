import Droplets from 'lucide-react-native/icons/droplets';
import { type ReactNode, useMemo, useState } from 'react';

import { PointSheet } from '@/components/rooms/point-sheet';
import { createCardRows, findCardRowKey } from '@/components/shared/card-rows';
import { ElementList } from '@/components/shared/element-list';
import { ListHeading } from '@/components/shared/list-heading';
import { MessagePanel } from '@/components/shared/message-panel';
import { getRoomLabel } from '@/domain/log/descriptions';
import { listPointTrends } from '@/domain/trends/material-trend';
import { useLayout } from '@/hooks/use-layout';
import type { MoisturePoint } from '@/types/records';

import { PointCard } from './point-card';
import type { TrendViewProps } from './trend-view-props';

export function MaterialsView({
  log,
  rooms,
  roomId,
  showsTable,
  revealedPointId,
}: TrendViewProps): ReactNode {
  const { isWide } = useLayout();
  const [editedPoint, setEditedPoint] = useState<MoisturePoint | null>(null);
  const groups = useMemo(
    () =>
      rooms
        .map((room) => ({ room, trends: listPointTrends(log, room.id) }))
        .filter((group) => group.trends.length > 0),
    [log, rooms],
  );
  if (groups.length === 0)
    return (
      <MessagePanel
        icon={Droplets}
        title="No moisture points"
        message="Add points to a room, then log their readings at each visit."
      />
    );

  const elements = groups.flatMap(({ room, trends }) => {
    const cards = trends.map((trend) => (
      <PointCard
        key={trend.point.id}
        log={log}
        trend={trend}
        showsTable={showsTable}
        onEdit={() => setEditedPoint(trend.point)}
      />
    ));
    const heading = rooms.length > 1 ? [<ListHeading key={room.id} text={getRoomLabel(log, room)} />] : [];
    return [...heading, ...createCardRows(cards, isWide)];
  });
  return (
    <>
      <ElementList key={roomId} elements={elements} revealedKey={findCardRowKey(elements, revealedPointId)} />
      {editedPoint && (
        <PointSheet
          log={log}
          roomId={editedPoint.roomId}
          point={editedPoint}
          onClose={() => setEditedPoint(null)}
        />
      )}
    </>
  );
}
