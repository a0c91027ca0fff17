import ChartLine from 'lucide-react-native/icons/chart-line';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ChipScroller } from '@/components/shared/chip-scroller';
import { HeaderTabs } from '@/components/shared/header-tabs';
import { IconButton } from '@/components/shared/icon-button';
import { MessagePanel } from '@/components/shared/message-panel';
import { Screen } from '@/components/shared/screen';
import { getRoomLabel } from '@/domain/log/descriptions';
import type { JobLog } from '@/domain/log/job-log';
import { formatCount } from '@/domain/units/numbers';

import { AirView } from './air-view';
import { MaterialsView } from './materials-view';
import { OverviewView } from './overview-view';

const VIEWS = { air: AirView, materials: MaterialsView, overview: OverviewView };
const TABS = [
  { key: 'air', label: 'Air' },
  { key: 'materials', label: 'Materials' },
  { key: 'overview', label: 'Overview' },
] as const;

interface TrendsViewProps {
  log: JobLog;
  /** Opens on this point's chart. */
  pointId: string | undefined;
  onBack: () => void;
}

export function TrendsView({ log, pointId, onBack }: TrendsViewProps): ReactNode {
  const pointRoomId = log.points.find((point) => point.id === pointId)?.roomId;
  const [viewKey, setViewKey] = useState<keyof typeof VIEWS>(pointId ? 'materials' : 'air');
  const [roomId, setRoomId] = useState(pointRoomId ?? null);
  const [showsTable, setShowsTable] = useState(false);
  const rooms = useMemo(
    () => log.rooms.filter((room) => roomId === null || room.id === roomId),
    [log, roomId],
  );
  const screenProps = {
    title: 'Trends',
    subtitle: `${log.job.name} · ${formatCount(log.visits.length, 'visit')}`,
    onBack,
  };

  if (log.visits.length < 2) {
    return (
      <Screen {...screenProps}>
        <MessagePanel icon={ChartLine} title="No trend yet" message="Log another visit to see a trend." />
      </Screen>
    );
  }

  const SelectedView = VIEWS[viewKey];
  const roomOptions = [
    { value: null, label: 'All rooms' },
    ...log.rooms.map((room) => ({ value: room.id, label: getRoomLabel(log, room) })),
  ];
  return (
    <Screen
      {...screenProps}
      headerActions={
        <IconButton
          label={showsTable ? 'Show charts' : 'Show table'}
          icon={showsTable ? ChartLine : Table}
          onPress={() => setShowsTable(!showsTable)}
        />
      }
      headerFooter={<HeaderTabs tabs={TABS} selectedKey={viewKey} onSelect={setViewKey} />}
    >
      <View className="pb-1 pt-3">
        <ChipScroller label="Room" options={roomOptions} value={roomId} onChange={setRoomId} />
      </View>
      <SelectedView
        log={log}
        rooms={rooms}
        roomId={roomId}
        showsTable={showsTable}
        revealedPointId={roomId === pointRoomId ? pointId : undefined}
      />
    </Screen>
  );
}
