/** The content of the Site tab and of a room's tab. */
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PointSheet } from '@/components/rooms/point-sheet';
import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { CardSegment } from '@/components/shared/card';
import { SplitList } from '@/components/shared/element-list';
import { ReadOnlyNotice } from '@/components/shared/read-only-notice';
import type { VisitRoom } from '@/domain/log/visit-layout';
import type { AirReading } from '@/types/records';

import { GrainDepressionLine } from './air-row';
import { AtmosphericCard } from './atmospheric-card';
import { EquipmentCard } from './equipment-card';
import { MoistureRow } from './moisture-row';
import { useOpenVisit } from './visit-context';
import { VisitDetailsCard } from './visit-details-card';
import { VisitPhotosCard } from './visit-photos-card';

export function SitePane({ siteAir }: { siteAir: AirReading[] }): ReactNode {
  const rightElements = [<VisitDetailsCard key="details" />, <VisitPhotosCard key="photos" roomId={null} />];
  return (
    <SplitList
      elements={[
        <ReadOnlyRow key="notice" />,
        <AtmosphericCard key="air" readings={siteAir} />,
        ...rightElements,
      ]}
      rightElements={rightElements}
    />
  );
}

interface RoomPaneProps {
  visitRoom: VisitRoom;
  /** The id of a reading to scroll to. */
  revealedRecordId: string | undefined;
}

export function RoomPane({ visitRoom, revealedRecordId }: RoomPaneProps): ReactNode {
  const { log, visit, readOnly } = useOpenVisit();
  const [isAddingPoint, setIsAddingPoint] = useState(false);
  const { room, affected, outlet, points, equipment } = visitRoom;

  const moistureElements = [
    <CardSegment key="moisture-top" position="top">
      <AppText role="heading" variant="heading" className="pb-2">
        Moisture
      </AppText>
      {points.length === 0 && (
        <AppText color="muted">This room has no moisture points at this visit.</AppText>
      )}
    </CardSegment>,
    ...points.map((visitPoint) => <MoistureRow key={visitPoint.reading.id} {...visitPoint} />),
    <CardSegment key="moisture-bottom" position="bottom">
      {!readOnly && (
        <Button
          label="Add point"
          icon={Plus}
          variant="plain"
          onPress={() => setIsAddingPoint(true)}
          className="-ml-2 self-start"
        />
      )}
    </CardSegment>,
  ];
  const elements = [
    <ReadOnlyRow key="notice" />,
    <AtmosphericCard key="air" readings={[affected, outlet]}>
      <GrainDepressionLine affected={affected} outlet={outlet} />
    </AtmosphericCard>,
    ...moistureElements,
    <EquipmentCard key={equipment.id} equipment={equipment} />,
    <VisitPhotosCard key="photos" roomId={room.id} />,
  ];

  return (
    <>
      <SplitList elements={elements} rightElements={moistureElements} revealedKey={revealedRecordId} />
      {isAddingPoint && (
        <PointSheet log={log} roomId={room.id} visitId={visit.id} onClose={() => setIsAddingPoint(false)} />
      )}
    </>
  );
}

function ReadOnlyRow(): ReactNode {
  return (
    useOpenVisit().readOnly && (
      <View className="pb-2.5">
        <ReadOnlyNotice />
      </View>
    )
  );
}
