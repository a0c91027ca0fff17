import type { ReactNode } from 'react';

import { JobLoader } from '@/components/jobs/job-loader';
import { JobView } from '@/components/jobs/job-view';
import type { ScreenProps } from '@/types/navigation';

export function JobScreen({ route }: ScreenProps<'Job'>): ReactNode {
  return <JobLoader jobId={route.params.jobId}>{(log) => <JobView log={log} />}</JobLoader>;
}
