import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/services';
import type { Report } from '@/domain/report/report';
import { describeError } from '@/services/errors';
import { type ExportFormat, exportReport } from '@/services/export/export-report';
import { type ExportProgress, ExportTask } from '@/services/export/export-task';

import { useFailureToast } from './use-failure-toast';

/** A small CSV is finished before the second tap of a double tap arrives. */
const DOUBLE_TAP_INTERVAL_MS = 500;

interface ExportControl {
  isExporting: boolean;
  progress: ExportProgress | null;
  failureMessage: string | null;
  startExport: (report: Report, format: ExportFormat) => void;
  cancelExport: () => void;
}

/** Runs one export at a time, and cancels it when the screen closes. */
export function useExport(): ExportControl {
  const services = useServices();
  const showFailure = useFailureToast();
  const lastStartMsRef = useRef(0);
  const [task, setTask] = useState<ExportTask | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  useEffect(() => () => task?.cancel(), [task]);

  function startExport(report: Report, format: ExportFormat): void {
    if (task || Date.now() - lastStartMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastStartMsRef.current = Date.now();
    const newTask = new ExportTask(setProgress);
    setTask(newTask);
    setProgress(null);
    setFailureMessage(null);
    exportReport(services, report, format, newTask)
      .catch((error: unknown) => {
        setFailureMessage(describeError(error));
        showFailure('Export failed', error);
      })
      .finally(() => setTask((current) => (current === newTask ? null : current)));
  }

  return {
    isExporting: task !== null,
    progress,
    failureMessage,
    startExport,
    cancelExport: () => setTask(null),
  };
}
