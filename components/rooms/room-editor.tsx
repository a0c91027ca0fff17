import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { ChoiceGroup } from '@/components/shared/choice-group';
import { Columns, FieldRow } from '@/components/shared/columns';
import { DeleteButton } from '@/components/shared/delete-button';
import { EditorBody } from '@/components/shared/editor-body';
import { LabeledValue } from '@/components/shared/labeled-value';
import { NumberField } from '@/components/shared/number-field';
import { Screen } from '@/components/shared/screen';
import { TextField } from '@/components/shared/text-field';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { createRoomFormSchema, type RoomFields } from '@/domain/input/form-schemas';
import type { JobLog } from '@/domain/log/job-log';
import { countRecordedReadings, selectRoomRows } from '@/domain/log/reading-rows';
import { formatCount } from '@/domain/units/numbers';
import { formatEntry, UNITS } from '@/domain/units/units';
import { useEditorForm } from '@/hooks/use-editor-form';
import { createRoom, deleteRoom, FIRST_ZONE_NAME, updateRoom } from '@/services/rooms';
import type { JobRecords, MoisturePoint, Room } from '@/types/records';

import { PointListCard } from './point-list-card';
import { PointSheet } from './point-sheet';

const FOCUS_ORDER = ['name', 'lengthFt', 'widthFt'] as const;

interface RoomEditorProps {
  log: JobLog;
  records: JobRecords;
  /** Undefined until a new room is first saved. */
  room: Room | undefined;
  initialZoneId: string | undefined;
  onCreated: (roomId: string) => void;
  onAddAnother: (zoneId: string | undefined) => void;
  onClose: () => void;
}

export function RoomEditor({
  log,
  records,
  room,
  initialZoneId,
  onCreated,
  onAddAnother,
  onClose,
}: RoomEditorProps): ReactNode {
  const services = useServices();
  const { unitSystem } = useSettings();
  const [pointSheet, setPointSheet] = useState<{ point?: MoisturePoint } | null>(null);
  const { job, zones } = log;
  const readOnly = job.status === 'complete';
  const unit = UNITS[unitSystem].length;
  const points = room ? log.getRoomPoints(room.id) : [];
  const form = useEditorForm({
    schema: createRoomFormSchema(room, unitSystem),
    focusOrder: FOCUS_ORDER,
    initialValues: {
      name: room?.name ?? '',
      zoneId: room?.zoneId ?? initialZoneId ?? zones[0]?.id ?? '',
      lengthFt: formatEntry(room?.lengthFt ?? null, unit),
      widthFt: formatEntry(room?.widthFt ?? null, unit),
    },
  });

  async function saveRoom(fields: RoomFields): Promise<void> {
    if (!room) onCreated(await createRoom(services, job.id, fields));
    else if (form.isDirty)
      await updateRoom(services, job.id, room.id, { ...fields, zoneId: fields.zoneId || room.zoneId });
  }

  function describeDeletion(roomId: string): string {
    const readingCount = countRecordedReadings(selectRoomRows(records, roomId));
    return `${formatCount(points.length, 'point')} and ${formatCount(readingCount, 'reading')} will be deleted with it. Its photos stay with the job.`;
  }

  const deleteButton = room && !readOnly && (
    <DeleteButton
      label="Delete room"
      title={`Delete “${room.name}”?`}
      getMessage={() => describeDeletion(room.id)}
      onDelete={() => deleteRoom(services, job.id, room.id)}
      onDeleted={onClose}
    />
  );
  const zoneName =
    (zones.find((zone) => zone.id === form.values.zoneId) ?? zones[0])?.name ?? FIRST_ZONE_NAME;
  const detailsCard = (
    <Card className="gap-2.5">
      <TextField label="Room name" readOnly={readOnly} {...form.bindField('name')} />
      <FieldRow>
        <NumberField
          label="Length (optional)"
          unit={unit}
          readOnly={readOnly}
          {...form.bindField('lengthFt')}
        />
        <NumberField
          label="Width (optional)"
          unit={unit}
          readOnly={readOnly}
          {...form.bindField('widthFt')}
        />
      </FieldRow>
      {zones.length > 1 && !readOnly ? (
        <>
          <AppText aria-hidden variant="label" color="muted">
            Zone
          </AppText>
          <ChoiceGroup
            label="Zone"
            variant="chips"
            options={zones.map((zone) => ({ value: zone.id, label: zone.name }))}
            value={form.values.zoneId}
            onChange={(zoneId) => form.setValues({ zoneId })}
          />
        </>
      ) : (
        <LabeledValue label="Zone" value={zoneName} />
      )}
    </Card>
  );

  return (
    <Screen
      title={room?.name ?? 'New room'}
      subtitle={job.name}
      onBack={onClose}
      headerActions={deleteButton}
    >
      <EditorBody
        form={form}
        isReadOnly={readOnly}
        actions={
          <>
            <Button
              label="Next room"
              labelSuffix="save and add another room"
              variant="secondary"
              onPress={() => form.submitForm(saveRoom, () => onAddAnother(form.values.zoneId || undefined))}
            />
            <Button
              label="Save room"
              isBusy={form.isSaving}
              onPress={() => form.submitForm(saveRoom, onClose)}
              className="grow"
            />
          </>
        }
      >
        <Columns
          left={detailsCard}
          // Points are saved as they are added, so the room is saved before its first point.
          right={
            <PointListCard
              job={job}
              points={points}
              onAdd={() => form.submitForm(saveRoom, () => setPointSheet({}))}
              onEdit={(point) => setPointSheet({ point })}
            />
          }
        />
      </EditorBody>
      {room && pointSheet && (
        <PointSheet log={log} roomId={room.id} point={pointSheet.point} onClose={() => setPointSheet(null)} />
      )}
    </Screen>
  );
}
