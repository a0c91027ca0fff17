/** Reads for the Jobs list. Progress is read a page at a time, so the cost does not grow with the list. */
import { compact, deburr, orderBy, zip } from 'es-toolkit';

import { getEpochMs } from '@/domain/dates';
import { countStandings, getStanding, type StandingCounts } from '@/domain/log/goals';
import type { Timestamp } from '@/types/records';

import type { Services } from './container';
import type { JobHeader } from './ports/repository';

export interface JobSummary extends JobHeader {
  visitCount: number;
  lastVisitedAt: Timestamp | null;
  standings: StandingCounts;
}

/** Active jobs first; within each status, the most recently changed first. */
export async function listJobHeaders(services: Services): Promise<JobHeader[]> {
  const entries = (await services.repository.listJobHeaders()).map((header) => ({
    header,
    isComplete: header.status === 'complete',
    updatedAtMs: getEpochMs(header.updatedAt),
  }));
  return orderBy(entries, ['isComplete', 'updatedAtMs'], ['asc', 'desc']).map((entry) => entry.header);
}

/** Keeps the jobs whose name or reference has every word of `query`, ignoring case, accents and punctuation. */
export function searchJobHeaders(headers: JobHeader[], query: string): JobHeader[] {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return headers;
  return headers.filter((header) => {
    const texts = [header.name, header.customerRef ?? ''].map(normalizeSearchText);
    return words.every((word) => texts.some((text) => text.includes(word)));
  });
}

/** Reads only the jobs that `cache` lacks, and adds them to it. */
export async function summarizeJobs(
  services: Services,
  headers: JobHeader[],
  cache: Map<string, JobSummary>,
): Promise<JobSummary[]> {
  const uncachedHeaders = headers.filter((header) => !cache.has(header.id));
  const progressList = await services.repository.readJobProgress(uncachedHeaders.map((header) => header.id));
  for (const [header, { visitCount, lastVisitedAt, points }] of zip(uncachedHeaders, progressList)) {
    const standings = countStandings(points.map((point) => getStanding(point.latestValue, point.goalValue)));
    cache.set(header.id, { ...header, visitCount, lastVisitedAt, standings });
  }
  return compact(headers.map((header) => cache.get(header.id)));
}

function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\s'’.,#/-]/g, '');
}
