import type { ReactNode } from 'react';

import { DeletedRecord } from '@/components/jobs/deleted-record';
import { JobLoader } from '@/components/jobs/job-loader';
import { ZoneEditor } from '@/components/rooms/zone-editor';
import type { ScreenProps } from '@/types/navigation';

export function ZoneEditorScreen({ route, navigation }: ScreenProps<'ZoneEditor'>): ReactNode {
  const { jobId, zoneId } = route.params;
  return (
    <JobLoader jobId={jobId}>
      {(log) => {
        const zone = log.zones.find((candidate) => candidate.id === zoneId);
        return zoneId && !zone ? (
          <DeletedRecord title="Zone" />
        ) : (
          <ZoneEditor log={log} zone={zone} onClose={navigation.goBack} />
        );
      }}
    </JobLoader>
  );
}
