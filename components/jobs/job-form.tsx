import type { ReactNode } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { Columns } from '@/components/shared/columns';
import { DateTimeField } from '@/components/shared/date-time-field';
import { EditorBody } from '@/components/shared/editor-body';
import { LabeledValue } from '@/components/shared/labeled-value';
import { NumberField } from '@/components/shared/number-field';
import { TextField } from '@/components/shared/text-field';
import { UNIT_SYSTEM_LABELS } from '@/constants/labels';
import { useSettings } from '@/contexts/settings';
import { createTimestamp, formatDate, getCalendarDate } from '@/domain/dates';
import { createJobFormSchema, type JobFields } from '@/domain/input/form-schemas';
import { formatEntry, UNITS } from '@/domain/units/units';
import { useEditorForm } from '@/hooks/use-editor-form';
import type { Job } from '@/types/records';

const FOCUS_ORDER = ['name', 'customerRef', 'siteAddress', 'altitudeFt', 'metersUsed', 'siteNotes'] as const;

interface JobFormProps<Result> {
  /** Undefined for a new job. */
  job?: Job;
  onSave: (fields: JobFields) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function JobForm<Result>({ job, onSave, onSaved }: JobFormProps<Result>): ReactNode {
  const { unitSystem, defaultAltitudeFt } = useSettings();
  const altitudeFt = job?.altitudeFt ?? defaultAltitudeFt;
  const altitudeUnit = UNITS[unitSystem].altitude;
  const readOnly = job?.status === 'complete';
  const form = useEditorForm({
    schema: createJobFormSchema(altitudeFt, unitSystem),
    focusOrder: FOCUS_ORDER,
    initialValues: {
      name: job?.name ?? '',
      customerRef: job?.customerRef ?? '',
      siteAddress: job?.siteAddress ?? '',
      lossDate: job?.lossDate ?? getCalendarDate(createTimestamp(new Date())),
      altitudeFt: formatEntry(altitudeFt, altitudeUnit),
      metersUsed: job?.metersUsed ?? '',
      siteNotes: job?.siteNotes ?? '',
    },
  });

  return (
    <EditorBody
      form={form}
      isReadOnly={readOnly}
      actions={
        <Button
          label="Save job"
          isBusy={form.isSaving}
          onPress={() => form.submitForm(onSave, onSaved)}
          className="grow"
        />
      }
    >
      <Columns
        left={
          <Card className="gap-2.5">
            <TextField label="Job name" readOnly={readOnly} {...form.bindField('name')} />
            <TextField
              label="Customer reference (optional)"
              autoCapitalize="characters"
              autoCorrect={false}
              readOnly={readOnly}
              {...form.bindField('customerRef')}
            />
            <TextField
              label="Site address (optional)"
              autoCapitalize="words"
              readOnly={readOnly}
              {...form.bindField('siteAddress')}
            />
            <DateTimeField
              label="Loss date"
              mode="date"
              value={form.values.lossDate}
              valueText={formatDate(form.values.lossDate, 'date')}
              onChange={(lossDate) => form.setValues({ lossDate })}
              readOnly={readOnly}
            />
          </Card>
        }
        right={
          <Card className="gap-2.5">
            <NumberField
              label="Altitude"
              unit={altitudeUnit}
              isSigned
              readOnly={readOnly}
              {...form.bindField('altitudeFt')}
            />
            <AppText variant="detail" color="muted">
              Every air reading in this job is worked out for this altitude.
            </AppText>
            <TextField label="Meters used (optional)" readOnly={readOnly} {...form.bindField('metersUsed')} />
            <TextField
              label="Site notes (optional)"
              multiline
              readOnly={readOnly}
              {...form.bindField('siteNotes')}
            />
            <LabeledValue label="Units" value={`${UNIT_SYSTEM_LABELS[unitSystem]}, from Settings`} />
          </Card>
        }
      />
    </EditorBody>
  );
}
