import type { ReactNode } from 'react';

import { DeletedRecord } from '@/components/jobs/deleted-record';
import { JobLoader } from '@/components/jobs/job-loader';
import { RoomEditor } from '@/components/rooms/room-editor';
import type { ScreenProps } from '@/types/navigation';

export function RoomEditorScreen({ route, navigation }: ScreenProps<'RoomEditor'>): ReactNode {
  const { jobId, zoneId, roomId } = route.params;
  return (
    <JobLoader jobId={jobId}>
      {(log, records) => {
        const room = log.rooms.find((candidate) => candidate.id === roomId);
        if (roomId && !room) return <DeletedRecord title="Room" />;
        return (
          <RoomEditor
            log={log}
            records={records}
            room={room}
            initialZoneId={zoneId}
            onCreated={(newRoomId) => navigation.setParams({ roomId: newRoomId })}
            onAddAnother={(nextZoneId) => navigation.replace('RoomEditor', { jobId, zoneId: nextZoneId })}
            onClose={navigation.goBack}
          />
        );
      }}
    </JobLoader>
  );
}
