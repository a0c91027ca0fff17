import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/services';
import { describeError } from '@/services/errors';
import { type JobSummary, listJobHeaders, searchJobHeaders, summarizeJobs } from '@/services/job-list';
import type { JobHeader } from '@/services/ports/repository';

const PAGE_SIZE = 12;

interface JobList {
  /** Every job, whatever the query; null while loading. */
  headers: JobHeader[] | null;
  /** The pages of matching jobs loaded so far; null while loading. */
  summaries: JobSummary[] | null;
  failureMessage: string | null;
  reloadJobs: () => void;
  loadNextPage: () => void;
}

export function useJobList(query: string): JobList {
  const services = useServices();
  // Summaries are cached with the headers they were read for, so that a new page reads only its own jobs.
  const [source, setSource] = useState<{
    headers: JobHeader[];
    summaryCache: Map<string, JobSummary>;
  } | null>(null);
  const [summaries, setSummaries] = useState<JobSummary[] | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const reloadJobs = useCallback(() => {
    setFailureMessage(null);
    listJobHeaders(services).then(
      (headers) => setSource({ headers, summaryCache: new Map() }),
      (error: unknown) => setFailureMessage(describeError(error)),
    );
  }, [services]);
  useFocusEffect(reloadJobs);

  useEffect(() => {
    if (!source) return undefined;
    let isCurrent = true;
    summarizeJobs(
      services,
      searchJobHeaders(source.headers, query).slice(0, limit),
      source.summaryCache,
    ).then(
      (result) => {
        if (isCurrent) setSummaries(result);
      },
      (error: unknown) => setFailureMessage(describeError(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, source, query, limit]);

  return {
    headers: source?.headers ?? null,
    summaries,
    failureMessage,
    reloadJobs,
    loadNextPage: () => {
      if (summaries?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
