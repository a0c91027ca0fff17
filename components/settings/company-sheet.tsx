import type { ReactNode } from 'react';

import { AppText } from '@/components/shared/app-text';
import { FormSheet } from '@/components/shared/form-sheet';
import { TextField } from '@/components/shared/text-field';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { companyFormSchema } from '@/domain/input/form-schemas';
import { useEditorForm } from '@/hooks/use-editor-form';

const FOCUS_ORDER = ['companyName', 'contactLine'] as const;

export function CompanySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { settingsStore } = useServices();
  const { companyName, contactLine } = useSettings();
  const form = useEditorForm({
    schema: companyFormSchema,
    initialValues: { companyName: companyName ?? '', contactLine: contactLine ?? '' },
    focusOrder: FOCUS_ORDER,
  });
  return (
    <FormSheet
      title="Company"
      form={form}
      onSave={() => form.submitForm((fields) => settingsStore.updateSettings(fields), onClose)}
      onClose={onClose}
    >
      <AppText color="muted">Printed at the top of every PDF report.</AppText>
      <TextField label="Company name" autoCapitalize="words" {...form.bindField('companyName')} />
      <TextField label="Contact line" autoCorrect={false} {...form.bindField('contactLine')} />
    </FormSheet>
  );
}
