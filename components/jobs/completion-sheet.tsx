import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { ConfirmSheet } from '@/components/shared/confirm-sheet';
import { useServices } from '@/contexts/services';
import { getRoomLabel } from '@/domain/log/descriptions';
import { getPointStatus } from '@/domain/log/goals';
import type { JobLog } from '@/domain/log/job-log';
import { formatCount, formatMeterValue } from '@/domain/units/numbers';

const WARNINGS = [
  { standing: 'aboveGoal', phrase: 'above goal' },
  { standing: 'noReading', phrase: 'with no reading' },
] as const;

/** Lists the points that are not at goal. It warns, and never blocks. */
export function CompletionSheet({ log, onClose }: { log: JobLog; onClose: () => void }): ReactNode {
  const { jobStore } = useServices();
  const entries = log.rooms.flatMap((room) =>
    log
      .getRoomPoints(room.id)
      .filter((point) => !point.archived)
      .map((point) => ({ room, point, status: getPointStatus(log, point) })),
  );
  return (
    <ConfirmSheet
      title="Mark this job complete?"
      message="The job becomes read-only until you reopen it. You can still view and export it."
      confirmLabel="Mark complete"
      isDestructive={false}
      onConfirm={() => jobStore.setJobStatus(log.job.id, 'complete').then(onClose)}
      onCancel={onClose}
    >
      {WARNINGS.map(({ standing, phrase }) => {
        const matches = entries.filter((entry) => entry.status.standing === standing);
        if (matches.length === 0) return null;
        return (
          <View key={standing} className="gap-1 rounded-md bg-above-goal-soft p-3">
            <AppText
              role="heading"
              variant="strong"
              color="aboveGoal"
            >{`${formatCount(matches.length, 'point')} ${phrase}`}</AppText>
            {matches.map(({ room, point, status }) => (
              <AppText key={point.id} variant="detail">
                {`${getRoomLabel(log, room)}, ${point.label}`}
                {status.latest &&
                  `: ${formatMeterValue(status.latest.value)} (goal ${formatMeterValue(point.goalValue)})`}
              </AppText>
            ))}
          </View>
        );
      })}
    </ConfirmSheet>
  );
}
