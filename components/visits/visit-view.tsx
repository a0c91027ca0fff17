import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { NewPhotoSheet } from '@/components/photos/new-photo-sheet';
import { ActionBar } from '@/components/shared/action-bar';
import { Button } from '@/components/shared/button';
import { DeleteButton } from '@/components/shared/delete-button';
import { Screen } from '@/components/shared/screen';
import { useServices } from '@/contexts/services';
import { getRoomLabel } from '@/domain/log/descriptions';
import type { JobLog } from '@/domain/log/job-log';
import { countRecordedReadings, selectVisitRows } from '@/domain/log/reading-rows';
import { buildVisitLayout } from '@/domain/log/visit-layout';
import { formatCount } from '@/domain/units/numbers';
import { useFocusChain } from '@/hooks/use-focus-chain';
import { useVisitEditors } from '@/hooks/use-visit-editors';
import { deleteVisit } from '@/services/visits';
import type { Visit } from '@/types/records';

import { listVisitFields } from './field-order';
import { UnsavedEntriesGuard, VisitSubtitle } from './save-status';
import { VisitContext } from './visit-context';
import { RoomPane, SitePane } from './visit-panes';
import { VisitTabs } from './visit-tabs';

interface VisitViewProps {
  log: JobLog;
  visit: Visit;
  /** Null for the Site tab. */
  roomId: string | null;
  revealedRecordId: string | undefined;
  onSelectRoom: (roomId: string | null, revealedRecordId?: string) => void;
  onClose: () => void;
}

export function VisitView({
  log,
  visit,
  roomId,
  revealedRecordId,
  onSelectRoom,
  onClose,
}: VisitViewProps): ReactNode {
  const editors = useVisitEditors(log.job);
  const readOnly = log.job.status === 'complete';
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);

  const layout = useMemo(() => buildVisitLayout(log, visit), [log, visit]);
  const fields = useMemo(() => listVisitFields(layout), [layout]);
  const focusKeys = useMemo(() => fields.map((field) => field.focusKey), [fields]);
  const revealField = useCallback(
    (focusKey: string) => {
      const field = fields.find((candidate) => candidate.focusKey === focusKey);
      onSelectRoom(field?.roomId ?? null, field?.recordId);
    },
    [fields, onSelectRoom],
  );
  const focusChain = useFocusChain(focusKeys, revealField);
  const openVisit = useMemo(
    () => ({ log, visit, fields, editors, focusChain, readOnly }),
    [log, visit, fields, editors, focusChain, readOnly],
  );

  const roomIndex = layout.rooms.findIndex(({ room }) => room.id === roomId);
  const visitRoom = layout.rooms[roomIndex];
  const selectedRoomId = visitRoom?.room.id ?? null;
  const nextRoom = layout.rooms[roomIndex + 1]?.room;

  return (
    <VisitContext value={openVisit}>
      <Screen
        title={`Visit ${visit.seq}`}
        subtitle={<VisitSubtitle />}
        onBack={onClose}
        headerActions={!readOnly && <DeleteVisitButton visit={visit} onDeleted={onClose} />}
        headerFooter={<VisitTabs layout={layout} selectedRoomId={selectedRoomId} onSelect={onSelectRoom} />}
      >
        {visitRoom ? (
          <RoomPane key={visitRoom.room.id} visitRoom={visitRoom} revealedRecordId={revealedRecordId} />
        ) : (
          <SitePane siteAir={layout.siteAir} />
        )}
        <UnsavedEntriesGuard />
        <ActionBar>
          {!readOnly && (
            <Button label="Photo" icon={Camera} variant="secondary" onPress={() => setIsAddingPhoto(true)} />
          )}
          <Button
            label={nextRoom ? `Next: ${getRoomLabel(log, nextRoom)}` : 'Finish visit'}
            onPress={nextRoom ? () => onSelectRoom(nextRoom.id) : onClose}
            isSingleLine={nextRoom !== undefined}
            className="flex-1"
          />
        </ActionBar>
        {isAddingPhoto && (
          <NewPhotoSheet
            log={log}
            destination={{ jobId: visit.jobId, visitId: visit.id, roomId: selectedRoomId }}
            onClose={() => setIsAddingPhoto(false)}
          />
        )}
      </Screen>
    </VisitContext>
  );
}

function DeleteVisitButton({ visit, onDeleted }: { visit: Visit; onDeleted: () => void }): ReactNode {
  const services = useServices();

  function describeDeletion(): string {
    const records = services.jobStore.cache.getState()[visit.jobId];
    const readingCount = records ? countRecordedReadings(selectVisitRows(records, visit.id)) : 0;
    return `${formatCount(readingCount, 'reading')} will be deleted with it. Its photos stay with the job.`;
  }

  return (
    <DeleteButton
      label="Delete visit"
      title={`Delete visit ${visit.seq}?`}
      getMessage={describeDeletion}
      onDelete={() => deleteVisit(services, visit.jobId, visit.id)}
      onDeleted={onDeleted}
    />
  );
}
