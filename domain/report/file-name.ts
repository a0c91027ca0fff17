import { trim } from 'es-toolkit';

import { getCalendarDate } from '@/domain/dates';

import type { Report } from './report';

/** At four bytes a character, this keeps the whole name under the 255-byte limit of file systems. */
const MAX_JOB_NAME_CHARACTERS = 50;

/** `Kitchen-supply-line-2026-08-14.pdf`. Only the letters and digits of the job's name are kept. */
export function createFileName(report: Report, extension: string): string {
  const slug = report.log.job.name.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  const shortSlug = trim([...slug].slice(0, MAX_JOB_NAME_CHARACTERS).join(''), '-');
  return `${shortSlug || 'Job'}-${getCalendarDate(report.preparedAt)}.${extension}`;
}
