import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { ChipScroller } from '@/components/shared/chip-scroller';
import { TextField } from '@/components/shared/text-field';
import { type PhotoFields, photoFormSchema } from '@/domain/input/form-schemas';
import { getRoomLabel } from '@/domain/log/descriptions';
import type { JobLog } from '@/domain/log/job-log';
import { type EditorForm, useEditorForm } from '@/hooks/use-editor-form';

const FOCUS_ORDER = ['caption'] as const;

export function usePhotoForm(fields: Partial<PhotoFields>): EditorForm<PhotoFields> {
  return useEditorForm({
    schema: photoFormSchema,
    focusOrder: FOCUS_ORDER,
    initialValues: {
      caption: fields.caption ?? '',
      roomId: fields.roomId ?? '',
      pointId: fields.pointId ?? '',
    },
  });
}

/** A photo's caption, and its link to a room and a point. */
export function PhotoFormFields({ log, form }: { log: JobLog; form: EditorForm<PhotoFields> }): ReactNode {
  const { roomId, pointId } = form.values;
  const roomOptions = log.rooms.map((room) => ({ value: room.id, label: getRoomLabel(log, room) }));
  const pointOptions = log.getRoomPoints(roomId).map((point) => ({ value: point.id, label: point.label }));
  return (
    <>
      <TextField label="Caption (optional)" {...form.bindField('caption')} />
      <AppText variant="label" color="muted" className="-mb-1">
        Linked to
      </AppText>
      <View className="-mx-4 gap-2">
        <ChipScroller
          label="Room"
          options={[{ value: '', label: 'No room' }, ...roomOptions]}
          value={roomId}
          onChange={(value) => form.setValues({ roomId: value, pointId: '' })}
        />
        {pointOptions.length > 0 && (
          <ChipScroller
            key={roomId}
            label="Point"
            options={[{ value: '', label: 'No point' }, ...pointOptions]}
            value={pointId}
            onChange={(value) => form.setValues({ pointId: value })}
          />
        )}
      </View>
    </>
  );
}
