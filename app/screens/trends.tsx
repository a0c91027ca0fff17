import type { ReactNode } from 'react';

import { JobLoader } from '@/components/jobs/job-loader';
import { TrendsView } from '@/components/trends/trends-view';
import type { ScreenProps } from '@/types/navigation';

export function TrendsScreen({ route, navigation }: ScreenProps<'Trends'>): ReactNode {
  return (
    <JobLoader jobId={route.params.jobId}>
      {(log) => <TrendsView log={log} pointId={route.params.pointId} onBack={navigation.goBack} />}
    </JobLoader>
  );
}
