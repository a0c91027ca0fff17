import type { ReactNode } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { DeleteButton } from '@/components/shared/delete-button';
import { EditorBody } from '@/components/shared/editor-body';
import { Screen } from '@/components/shared/screen';
import { TextField } from '@/components/shared/text-field';
import { useServices } from '@/contexts/services';
import { type ZoneFields, zoneFormSchema } from '@/domain/input/form-schemas';
import type { JobLog } from '@/domain/log/job-log';
import { formatCount } from '@/domain/units/numbers';
import { useEditorForm } from '@/hooks/use-editor-form';
import { createZone, deleteZone, updateZone } from '@/services/zones';
import type { Zone } from '@/types/records';

const FOCUS_ORDER = ['name', 'notes'] as const;

interface ZoneEditorProps {
  log: JobLog;
  /** Undefined for a new zone. */
  zone: Zone | undefined;
  onClose: () => void;
}

export function ZoneEditor({ log, zone, onClose }: ZoneEditorProps): ReactNode {
  const services = useServices();
  const { job } = log;
  const readOnly = job.status === 'complete';
  const roomCount = log.rooms.filter((room) => room.zoneId === zone?.id).length;
  const form = useEditorForm({
    schema: zoneFormSchema,
    initialValues: { name: zone?.name ?? '', notes: zone?.notes ?? '' },
    focusOrder: FOCUS_ORDER,
  });

  const saveZone = (fields: ZoneFields): Promise<void> =>
    zone ? updateZone(services, job.id, zone.id, fields) : createZone(services, job.id, fields);

  const deleteButton = zone && !readOnly && roomCount === 0 && (
    <DeleteButton
      label="Delete zone"
      title={`Delete “${zone.name}”?`}
      getMessage={() => 'The zone has no rooms, so no readings are affected.'}
      onDelete={() => deleteZone(services, job.id, zone.id)}
      onDeleted={onClose}
    />
  );
  return (
    <Screen
      title={zone ? 'Zone' : 'New zone'}
      subtitle={job.name}
      onBack={onClose}
      headerActions={deleteButton}
    >
      <EditorBody
        form={form}
        isReadOnly={readOnly}
        isNarrow
        actions={
          <Button
            label="Save zone"
            isBusy={form.isSaving}
            onPress={() => form.submitForm(saveZone, onClose)}
            className="grow"
          />
        }
      >
        <Card className="gap-2.5">
          <TextField label="Zone name" readOnly={readOnly} {...form.bindField('name')} />
          <TextField label="Notes (optional)" multiline readOnly={readOnly} {...form.bindField('notes')} />
          {roomCount > 0 && !readOnly && (
            <AppText variant="detail" color="muted">
              This zone holds {formatCount(roomCount, 'room')}. To delete the zone, move or delete its rooms
              first.
            </AppText>
          )}
        </Card>
      </EditorBody>
    </Screen>
  );
}
