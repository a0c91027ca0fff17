import type { ReactNode } from 'react';

import { AppText } from '@/components/shared/app-text';
import { FormSheet } from '@/components/shared/form-sheet';
import { NumberField } from '@/components/shared/number-field';
import { useSettings } from '@/contexts/settings';
import { createAltitudeFormSchema } from '@/domain/input/form-schemas';
import { formatEntry, UNITS } from '@/domain/units/units';
import { useEditorForm } from '@/hooks/use-editor-form';

const FOCUS_ORDER = ['altitudeFt'] as const;

interface AltitudeSheetProps {
  title: string;
  message: string;
  saveLabel?: string;
  altitudeFt: number;
  onSave: (altitudeFt: number) => Promise<void> | void;
  onClose: () => void;
}

export function AltitudeSheet({
  title,
  message,
  saveLabel,
  altitudeFt,
  onSave,
  onClose,
}: AltitudeSheetProps): ReactNode {
  const { unitSystem } = useSettings();
  const unit = UNITS[unitSystem].altitude;
  const form = useEditorForm({
    schema: createAltitudeFormSchema(altitudeFt, unitSystem),
    initialValues: { altitudeFt: formatEntry(altitudeFt, unit) },
    focusOrder: FOCUS_ORDER,
  });
  return (
    <FormSheet
      title={title}
      form={form}
      saveLabel={saveLabel}
      onSave={() => form.submitForm(async (fields) => onSave(fields.altitudeFt), onClose)}
      onClose={onClose}
    >
      <AppText color="muted">{message}</AppText>
      <NumberField label="Altitude" unit={unit} isSigned {...form.bindField('altitudeFt')} />
    </FormSheet>
  );
}
