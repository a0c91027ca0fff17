/** The rows of the job screen's Visits and Zones sections. */
import { compact } from 'es-toolkit';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { CardSegment } from '@/components/shared/card';
import { IconButton } from '@/components/shared/icon-button';
import { LinkRow } from '@/components/shared/link-row';
import { formatDate } from '@/domain/dates';
import { describeStandings } from '@/domain/log/descriptions';
import { countPointStandings } from '@/domain/log/goals';
import type { JobLog } from '@/domain/log/job-log';
import { formatCount } from '@/domain/units/numbers';
import type { StackNavigation } from '@/types/navigation';
import type { Room, Visit, Zone } from '@/types/records';

export function createVisitRows(log: JobLog, navigation: StackNavigation): ReactElement[] {
  const jobId = log.job.id;
  return [
    <CardSegment key="visits-top" position="top">
      <AppText role="heading" variant="heading" className="pb-2">
        Visits
      </AppText>
    </CardSegment>,
    ...[...log.visits]
      .reverse()
      .map((visit) => (
        <VisitRow
          key={visit.id}
          log={log}
          visit={visit}
          onPress={() => navigation.navigate('Visit', { jobId, visitId: visit.id, roomId: null })}
        />
      )),
    <CardSegment key="visits-bottom" position="bottom">
      {log.visits.length === 0 && (
        <AppText color="muted" className="pb-2.5">
          No visits yet. Add one each time you take readings.
        </AppText>
      )}
    </CardSegment>,
  ];
}

export function createZoneRows(log: JobLog, navigation: StackNavigation): ReactElement[] {
  const jobId = log.job.id;
  const isEditable = log.job.status === 'active';
  const createAddRoomRow = (zone?: Zone): ReactElement => (
    <CardSegment key={`${zone?.id}-bottom`} position="bottom">
      {isEditable && (
        <Button
          label="Add room"
          labelSuffix={zone?.name}
          icon={Plus}
          variant="plain"
          onPress={() => navigation.navigate('RoomEditor', { jobId, zoneId: zone?.id })}
          className="-ml-2 self-start"
        />
      )}
    </CardSegment>
  );

  const heading = (
    <View key="zones" className="min-h-12 flex-row flex-wrap content-center items-center justify-between">
      <AppText role="heading" variant="heading">
        Zones
      </AppText>
      {isEditable && (
        <Button
          label="Add zone"
          icon={Plus}
          variant="plain"
          onPress={() => navigation.navigate('ZoneEditor', { jobId })}
        />
      )}
    </View>
  );
  if (log.zones.length === 0) {
    return [
      heading,
      <CardSegment key="no-zones" position="top">
        <AppText color="muted">No rooms yet. Add each room that you take readings in.</AppText>
      </CardSegment>,
      createAddRoomRow(),
    ];
  }
  return [
    heading,
    ...log.zones.flatMap((zone) => [
      <CardSegment key={zone.id} position="top">
        <View className="-mr-2 -mt-2.5 flex-row items-center">
          <View className="flex-1 py-2">
            <AppText role="heading" variant="heading">
              {zone.name}
            </AppText>
            {zone.notes && (
              <AppText variant="detail" color="muted" numberOfLines={2}>
                {zone.notes}
              </AppText>
            )}
          </View>
          <IconButton
            label={`${isEditable ? 'Edit' : 'View'} zone, ${zone.name}`}
            icon={isEditable ? Pencil : Info}
            surface="card"
            onPress={() => navigation.navigate('ZoneEditor', { jobId, zoneId: zone.id })}
          />
        </View>
      </CardSegment>,
      ...log.rooms
        .filter((room) => room.zoneId === zone.id)
        .map((room) => (
          <RoomRow
            key={room.id}
            log={log}
            room={room}
            onPress={() => navigation.navigate('RoomEditor', { jobId, roomId: room.id })}
          />
        )),
      createAddRoomRow(zone),
    ]),
  ];
}

function VisitRow({ log, visit, onPress }: { log: JobLog; visit: Visit; onPress: () => void }): ReactNode {
  const readings = compact(
    log.points.filter((point) => !point.archived).map((point) => log.getMoistureReading(visit.id, point.id)),
  );
  const readCount = readings.filter((reading) => reading.value !== null).length;
  const detail = `${formatDate(visit.visitedAt, 'dayTime')} · ${readCount} of ${formatCount(readings.length, 'point')} read`;
  return (
    <CardSegment>
      <LinkRow label={`Visit ${visit.seq}`} detail={detail} hasDivider onPress={onPress} />
    </CardSegment>
  );
}

function RoomRow({ log, room, onPress }: { log: JobLog; room: Room; onPress: () => void }): ReactNode {
  const standings = countPointStandings(log, log.getRoomPoints(room.id));
  return (
    <CardSegment>
      <LinkRow label={room.name} detail={describeStandings(standings)} hasDivider onPress={onPress} />
    </CardSegment>
  );
}
