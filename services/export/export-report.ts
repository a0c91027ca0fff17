import { generateCsvChunks } from '@/domain/report/csv';
import { createFileName } from '@/domain/report/file-name';
import type { Report } from '@/domain/report/report';
import type { Services } from '@/services/container';

import { ExportCancelledError, type ExportTask } from './export-task';
import { createPdfFile } from './pdf-file';

const FORMATS = {
  pdf: { mimeType: 'application/pdf', createContent: createPdfFile },
  csv: { mimeType: 'text/csv', createContent: createCsvFile },
} as const;

export type ExportFormat = keyof typeof FORMATS;

/** Builds the file and opens the share sheet. A cancelled task resolves without sharing anything. */
export function exportReport(
  services: Services,
  report: Report,
  format: ExportFormat,
  task: ExportTask,
): Promise<void> {
  const { mimeType, createContent } = FORMATS[format];
  return services.enqueueExportTask(async () => {
    try {
      await task.yieldControl();
      await services.fileSharer.deleteExportedFiles();
      const content = await createContent(services, report, task);
      await task.yieldControl();
      await services.fileSharer.shareFile({ name: createFileName(report, format), mimeType, content });
    } catch (error) {
      if (!(error instanceof ExportCancelledError)) throw error;
    }
  });
}

async function createCsvFile(_services: Services, report: Report, task: ExportTask): Promise<string> {
  let text = '';
  for (const chunk of generateCsvChunks(report)) {
    text += chunk;
    await task.yieldControl();
  }
  return text;
}
