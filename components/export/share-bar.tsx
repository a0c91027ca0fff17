import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/shared/action-bar';
import { Button } from '@/components/shared/button';
import { Notice } from '@/components/shared/notice';
import { ProgressBar } from '@/components/shared/progress-bar';
import { createTimestamp } from '@/domain/dates';
import type { Report } from '@/domain/report/report';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useExport } from '@/hooks/use-export';
import type { ExportFormat } from '@/services/export/export-report';

export function ShareBar({ report, format }: { report: Report; format: ExportFormat }): ReactNode {
  const { isExporting, progress, failureMessage, startExport, cancelExport } = useExport();
  useAnnouncement(isExporting ? 'Preparing the file' : null);
  return (
    <ActionBar>
      {failureMessage && (
        <View className="w-full">
          <Notice message={failureMessage} />
        </View>
      )}
      {isExporting && progress && (
        <View accessible className="w-full">
          <ProgressBar
            label="Pages prepared"
            count={progress.completedPageCount}
            total={progress.pageCount}
          />
        </View>
      )}
      <Button
        label={isExporting ? 'Preparing…' : `Share ${format.toUpperCase()}`}
        icon={Share}
        isBusy={isExporting}
        isDisabled={report.log.visits.length === 0}
        onPress={() => startExport({ ...report, preparedAt: createTimestamp(new Date()) }, format)}
        className="grow"
      />
      {isExporting && <Button label="Cancel" variant="secondary" onPress={cancelExport} />}
    </ActionBar>
  );
}
