import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LoadFailure } from '@/components/shared/load-failure';
import { LoadingIndicator } from '@/components/shared/loading-indicator';
import { Screen } from '@/components/shared/screen';
import { getJobLog, type JobLog } from '@/domain/log/job-log';
import { type RecordsComparator, useJobRecords } from '@/hooks/use-job-records';
import type { JobRecords } from '@/types/records';

interface JobLoaderProps {
  jobId: string;
  isEquivalent?: RecordsComparator;
  children: (log: JobLog, records: JobRecords) => ReactNode;
}

/** Renders a job's screen once its records have loaded, and the loading and failure states until then. */
export function JobLoader({ jobId, isEquivalent, children }: JobLoaderProps): ReactNode {
  const navigation = useNavigation();
  const { records, failureMessage, loadRecords } = useJobRecords(jobId, isEquivalent);
  if (records) return children(getJobLog(records), records);
  return (
    <Screen title="Job" onBack={navigation.goBack}>
      {failureMessage ? (
        <LoadFailure title="This job didn’t open" message={failureMessage} onRetry={loadRecords} />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
