import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { ChipScroller } from '@/components/shared/chip-scroller';
import { ChoiceGroup, createOptions } from '@/components/shared/choice-group';
import { FormSheet } from '@/components/shared/form-sheet';
import { Notice } from '@/components/shared/notice';
import { NumberField } from '@/components/shared/number-field';
import { TextField } from '@/components/shared/text-field';
import { METER_MODE_LABELS } from '@/constants/labels';
import { useServices } from '@/contexts/services';
import { type PointFields, pointFormSchema } from '@/domain/input/form-schemas';
import type { JobLog } from '@/domain/log/job-log';
import { formatMeterValue } from '@/domain/units/numbers';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useEditorForm } from '@/hooks/use-editor-form';
import { createPoint, restorePoint, updatePoint } from '@/services/points';
import { METER_MODES, type MoisturePoint } from '@/types/records';

import { RemovePointPanel } from './remove-point-panel';

const FOCUS_ORDER = ['label', 'material', 'goalValue'] as const;
const METER_MODE_OPTIONS = createOptions(METER_MODES, METER_MODE_LABELS);
const COMMON_MATERIALS = [
  'Drywall',
  'Subfloor',
  'Framing',
  'Trim',
  'Hardwood',
  'Carpet',
  'Concrete',
  'Plaster',
  'Cabinet',
  'Insulation',
];
const MATERIAL_OPTIONS = COMMON_MATERIALS.map((material) => ({ value: material, label: material }));

interface PointSheetProps {
  log: JobLog;
  roomId: string;
  /** Undefined for a new point. */
  point?: MoisturePoint;
  /** The visit during which a new point is added. */
  visitId?: string;
  onClose: () => void;
}

export function PointSheet({ log, roomId, point, visitId, onClose }: PointSheetProps): ReactNode {
  const services = useServices();
  const jobId = log.job.id;
  const [isRemoving, setIsRemoving] = useState(false);
  const [addedMessage, setAddedMessage] = useState<string | null>(null);
  useAnnouncement(addedMessage);
  const form = useEditorForm({
    schema: pointFormSchema,
    focusOrder: FOCUS_ORDER,
    initialValues: {
      label: point?.label ?? '',
      material: point?.material ?? '',
      meterMode: point?.meterMode ?? 'pin',
      goalValue: point ? formatMeterValue(point.goalValue) : '',
    },
  });

  const savePoint = (fields: PointFields): Promise<void> =>
    point
      ? updatePoint(services, jobId, point.id, fields)
      : createPoint(services, jobId, roomId, fields, visitId);

  function startNextPoint(): void {
    setAddedMessage(`Added ${form.values.label.trim()}`);
    form.resetValues({ ...form.values, label: '' });
    form.focusField('label');
  }

  return (
    <FormSheet
      title={point ? 'Edit point' : 'New point'}
      form={form}
      onClose={onClose}
      // After "Add another", Save on the untouched form means that the user has finished.
      onSave={addedMessage && !form.isDirty ? onClose : () => form.submitForm(savePoint, onClose)}
      secondaryAction={
        !point && (
          <Button
            label="Add another"
            variant="secondary"
            onPress={() => form.submitForm(savePoint, startNextPoint)}
          />
        )
      }
      replacementPanel={
        point &&
        isRemoving && (
          <RemovePointPanel
            log={log}
            point={point}
            onRemoved={onClose}
            onCancel={() => setIsRemoving(false)}
          />
        )
      }
    >
      <Notice message={addedMessage} tone="atGoal" icon={Check} />
      <TextField label="Label" {...form.bindField('label')} />
      <TextField label="Material" {...form.bindField('material')} />
      <View className="-mx-4">
        <ChipScroller
          label="Common materials"
          options={MATERIAL_OPTIONS}
          value={form.values.material}
          onChange={(material) => form.setValues({ material })}
        />
      </View>
      <AppText aria-hidden variant="label" color="muted" className="-mb-2">
        Meter mode
      </AppText>
      <ChoiceGroup
        label="Meter mode"
        options={METER_MODE_OPTIONS}
        value={form.values.meterMode}
        onChange={(meterMode) => form.setValues({ meterMode })}
      />
      <NumberField label="Goal (at or below)" {...form.bindField('goalValue')} />
      {point && (
        <View className="-mx-2 flex-row flex-wrap justify-between">
          <Button
            label="Delete point"
            icon={Trash}
            variant="plainDanger"
            onPress={() => setIsRemoving(true)}
          />
          {point.archived && (
            <Button
              label="Restore"
              icon={ArchiveRestore}
              variant="plain"
              onPress={() =>
                form.submitForm((fields) => restorePoint(services, jobId, point.id, fields), onClose)
              }
            />
          )}
        </View>
      )}
    </FormSheet>
  );
}
