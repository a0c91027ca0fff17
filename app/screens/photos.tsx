import type { ReactNode } from 'react';

import { JobLoader } from '@/components/jobs/job-loader';
import { PhotoGrid } from '@/components/photos/photo-grid';
import { Screen } from '@/components/shared/screen';
import type { ScreenProps } from '@/types/navigation';

export function PhotosScreen({ route, navigation }: ScreenProps<'Photos'>): ReactNode {
  return (
    <JobLoader jobId={route.params.jobId}>
      {({ job, photos }) => (
        <Screen title="Photos" subtitle={job.name} onBack={navigation.goBack}>
          <PhotoGrid photos={photos} />
        </Screen>
      )}
    </JobLoader>
  );
}
