import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/services';
import { describeError } from '@/services/errors';
import type { JobRecords } from '@/types/records';

export type RecordsComparator = (previous: JobRecords, next: JobRecords) => boolean;

interface JobRecordsState {
  /** Undefined while loading. */
  records: JobRecords | undefined;
  failureMessage: string | null;
  loadRecords: () => void;
}

/**
 * A job's records, kept current only while the screen is focused, so that a save does not re-render
 * the screens beneath it. Changes that `isEquivalent` (a stable function) accepts are skipped.
 */
export function useJobRecords(jobId: string, isEquivalent: RecordsComparator = Object.is): JobRecordsState {
  const { jobStore } = useServices();
  const [records, setRecords] = useState(() => jobStore.cache.getState()[jobId]);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const loadRecords = useCallback(() => {
    setFailureMessage(null);
    jobStore.loadJob(jobId).catch((error: unknown) => setFailureMessage(describeError(error)));
  }, [jobId, jobStore]);

  useFocusEffect(
    useCallback(() => {
      // Another screen may have changed anything, so regaining focus always takes the current records.
      setRecords((previous) => jobStore.cache.getState()[jobId] ?? previous);
      loadRecords();
      return jobStore.cache.subscribe(({ [jobId]: next }, { [jobId]: previous }) => {
        if (next && !(previous && isEquivalent(previous, next))) setRecords(next);
      });
    }, [isEquivalent, jobId, jobStore, loadRecords]),
  );

  return { records, failureMessage, loadRecords };
}
