import type { ReactNode } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { SheetPanel } from '@/components/shared/sheet-panel';
import { useServices } from '@/contexts/services';
import { listPointValues } from '@/domain/log/goals';
import type { JobLog } from '@/domain/log/job-log';
import { formatCount } from '@/domain/units/numbers';
import { useAction } from '@/hooks/use-action';
import { archivePoint, deletePoint } from '@/services/points';
import type { MoisturePoint } from '@/types/records';

interface RemovePointPanelProps {
  log: JobLog;
  point: MoisturePoint;
  onRemoved: () => void;
  onCancel: () => void;
}

export function RemovePointPanel({ log, point, onRemoved, onCancel }: RemovePointPanelProps): ReactNode {
  const services = useServices();
  const { runAction, failureMessage } = useAction('Point not changed');
  const readingCount = listPointValues(log, point.id).filter((value) => value !== null).length;
  const canArchive = readingCount > 0 && !point.archived;
  const removeWith = (operation: typeof deletePoint): void =>
    runAction(() => operation(services, log.job.id, point.id).then(onRemoved));

  return (
    <SheetPanel
      title={`${canArchive ? 'Archive or delete' : 'Delete'} “${point.label}”?`}
      failureMessage={failureMessage}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label="Delete" variant="danger" onPress={() => removeWith(deletePoint)} className="grow" />
          {canArchive && <Button label="Archive" onPress={() => removeWith(archivePoint)} className="grow" />}
        </>
      }
    >
      {canArchive && (
        <AppText color="muted">
          Archiving keeps its readings in trends and reports, and leaves it out of new visits.
        </AppText>
      )}
      <AppText color="muted">
        {readingCount === 0
          ? 'This point has no readings.'
          : `Deleting removes its ${formatCount(readingCount, 'reading')} for good.`}
      </AppText>
    </SheetPanel>
  );
}
