import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Badge } from '@/components/shared/badge';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { FieldRow } from '@/components/shared/columns';
import { LabeledValue } from '@/components/shared/labeled-value';
import { ProgressBar } from '@/components/shared/progress-bar';
import { JOB_STATUS_LABELS } from '@/constants/labels';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { formatDate } from '@/domain/dates';
import { countPointStandings } from '@/domain/log/goals';
import type { JobLog } from '@/domain/log/job-log';
import { formatAltitude } from '@/domain/units/air-properties';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';

import { CompletionSheet } from './completion-sheet';

export function JobStatusCard({ log }: { log: JobLog }): ReactNode {
  const { jobStore } = useServices();
  const { unitSystem } = useSettings();
  const { runAction } = useAction('Job not reopened');
  const [isCompleting, setIsCompleting] = useState(false);
  const { job } = log;
  const isComplete = job.status === 'complete';
  const standings = countPointStandings(log, log.points);
  useAnnouncement(`Job is ${job.status}`);

  return (
    <Card className="mb-2.5 gap-2.5 pt-1">
      <View className="-mb-2 flex-row flex-wrap items-center justify-between">
        <Badge label={JOB_STATUS_LABELS[job.status]} tone={isComplete ? 'atGoal' : 'action'} />
        {isComplete ? (
          <Button
            label="Reopen"
            icon={LockOpen}
            variant="plain"
            onPress={() => runAction(() => jobStore.setJobStatus(job.id, 'active'))}
            className="-mr-2"
          />
        ) : (
          <Button
            label="Mark complete"
            icon={CircleCheck}
            variant="plain"
            onPress={() => setIsCompleting(true)}
            className="-mr-2"
          />
        )}
      </View>
      {job.completedAt && (
        <AppText variant="detail" color="muted">
          Marked complete {formatDate(job.completedAt, 'dateTime')}. Read-only until reopened.
        </AppText>
      )}
      <View className="rounded-md bg-field px-3 py-2">
        <FieldRow>
          <LabeledValue label="Loss date" value={formatDate(job.lossDate, 'date')} />
          <LabeledValue label="Altitude" value={formatAltitude(job.altitudeFt, unitSystem)} />
        </FieldRow>
      </View>
      <ProgressBar label="Points at goal" count={standings.atGoal} total={standings.total} />
      {isCompleting && <CompletionSheet log={log} onClose={() => setIsCompleting(false)} />}
    </Card>
  );
}
