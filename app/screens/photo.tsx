import type { ReactNode } from 'react';

import { DeletedRecord } from '@/components/jobs/deleted-record';
import { JobLoader } from '@/components/jobs/job-loader';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import type { ScreenProps } from '@/types/navigation';

export function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>): ReactNode {
  return (
    <JobLoader jobId={route.params.jobId}>
      {(log) => {
        const photo = log.photos.find((candidate) => candidate.id === route.params.photoId);
        return photo ? (
          <PhotoViewer log={log} photo={photo} onClose={navigation.goBack} />
        ) : (
          <DeletedRecord title="Photo" />
        );
      }}
    </JobLoader>
  );
}
