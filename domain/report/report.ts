/** The report model, from which both the PDF and the CSV are written. */
import { countCalendarDays } from '@/domain/dates';
import type { JobLog } from '@/domain/log/job-log';
import type { MoisturePoint, Settings, Timestamp } from '@/types/records';

interface ReportOptions {
  visitIds: string[];
  includesPhotos: boolean;
}

export interface Report extends Pick<Settings, 'unitSystem' | 'companyName' | 'contactLine'> {
  /** The chosen visits, and the photos to print. */
  log: JobLog;
  /** Every visit from the first chosen to the last: the basis for missed days and equipment. */
  periodLog: JobLog;
  /** Every visit up to the last chosen: the basis for standings. */
  historyLog: JobLog;
  jobVisitCount: number;
  preparedAt: Timestamp;
}

export function buildReport(
  jobLog: JobLog,
  options: ReportOptions,
  settings: Settings,
  preparedAt: Timestamp,
): Report {
  const chosenIds = new Set(options.visitIds);
  const chosenFlags = jobLog.visits.map((visit) => chosenIds.has(visit.id));
  const endIndex = chosenFlags.lastIndexOf(true) + 1;
  // A photo whose visit was deleted belongs to the job, and so to every report of it.
  const photos = jobLog.photos.filter(
    (photo) => options.includesPhotos && (photo.visitId === null || chosenIds.has(photo.visitId)),
  );
  const baseLog = restoreLaterArchivals(jobLog, endIndex);
  return {
    log: { ...baseLog, visits: jobLog.visits.filter((visit) => chosenIds.has(visit.id)), photos },
    periodLog: { ...baseLog, visits: jobLog.visits.slice(chosenFlags.indexOf(true), endIndex) },
    historyLog: { ...baseLog, visits: jobLog.visits.slice(0, endIndex) },
    jobVisitCount: jobLog.visits.length,
    unitSystem: settings.unitSystem,
    companyName: settings.companyName,
    contactLine: settings.contactLine,
    preparedAt,
  };
}

/** In a report that ends before the job's last visit, a point archived on a later day is still active. */
function restoreLaterArchivals(jobLog: JobLog, endIndex: number): JobLog {
  const lastVisit = jobLog.visits[endIndex - 1];
  if (!lastVisit || endIndex === jobLog.visits.length) return jobLog;
  const restorePoint = (point: MoisturePoint): MoisturePoint =>
    point.archivedAt && countCalendarDays(lastVisit.visitedAt, point.archivedAt) > 0
      ? { ...point, archived: false, archivedAt: null }
      : point;
  return {
    ...jobLog,
    points: jobLog.points.map(restorePoint),
    getRoomPoints: (roomId) => jobLog.getRoomPoints(roomId).map(restorePoint),
  };
}
