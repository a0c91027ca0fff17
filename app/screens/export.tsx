import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { ExportForm } from '@/components/export/export-form';
import { JobLoader } from '@/components/jobs/job-loader';
import { MessagePanel } from '@/components/shared/message-panel';
import { Screen } from '@/components/shared/screen';
import type { ScreenProps } from '@/types/navigation';

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>): ReactNode {
  return (
    <JobLoader jobId={route.params.jobId}>
      {(log) => (
        <Screen title="Export" subtitle={log.job.name} onBack={navigation.goBack}>
          {log.visits.length > 0 ? (
            <ExportForm log={log} />
          ) : (
            <MessagePanel
              icon={FileText}
              title="No visits to export"
              message="Go back and add a visit. Its readings will be in the report."
            />
          )}
        </Screen>
      )}
    </JobLoader>
  );
}
