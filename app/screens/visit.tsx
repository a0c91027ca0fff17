import { type ReactNode, useCallback } from 'react';

import { DeletedRecord } from '@/components/jobs/deleted-record';
import { JobLoader } from '@/components/jobs/job-loader';
import { VisitView } from '@/components/visits/visit-view';
import { hasSameStructure } from '@/domain/log/visit-layout';
import type { ScreenProps } from '@/types/navigation';

export function VisitScreen({ route, navigation }: ScreenProps<'Visit'>): ReactNode {
  const { jobId, visitId, roomId, recordId } = route.params;
  const selectRoom = useCallback(
    (nextRoomId: string | null, nextRecordId?: string) =>
      navigation.setParams({ roomId: nextRoomId, recordId: nextRecordId }),
    [navigation],
  );
  return (
    <JobLoader jobId={jobId} isEquivalent={hasSameStructure}>
      {(log) => {
        const visit = log.visits.find((candidate) => candidate.id === visitId);
        if (!visit) return <DeletedRecord title="Visit" />;
        return (
          <VisitView
            log={log}
            visit={visit}
            roomId={roomId}
            revealedRecordId={recordId}
            onSelectRoom={selectRoom}
            onClose={navigation.goBack}
          />
        );
      }}
    </JobLoader>
  );
}
