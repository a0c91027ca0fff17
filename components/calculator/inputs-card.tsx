import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/shared/card';
import { ChoiceGroup, createOptions } from '@/components/shared/choice-group';
import { FieldRow } from '@/components/shared/columns';
import { FieldMessage } from '@/components/shared/field-frame';
import { INPUT_KIND_NARROW_LABELS, INPUT_KIND_SHORT_LABELS } from '@/constants/labels';
import type { AirInput } from '@/hooks/use-air-input';
import { useFocusChain } from '@/hooks/use-focus-chain';
import { useLayout } from '@/hooks/use-layout';
import { INPUT_KINDS } from '@/types/records';

import { DryBulbField, SecondInputField } from './air-fields';
import { bindAirField, getFirstIssue } from './bind-air-field';

const FOCUS_ORDER = ['dryBulb', 'value'];
const KIND_OPTIONS = createOptions(INPUT_KINDS, INPUT_KIND_SHORT_LABELS);
const NARROW_KIND_OPTIONS = createOptions(INPUT_KINDS, INPUT_KIND_NARROW_LABELS);

export function InputsCard({ input, keyboardNote }: { input: AirInput; keyboardNote?: string }): ReactNode {
  const sharedProps = { focusChain: useFocusChain(FOCUS_ORDER), keyboardNote };
  const { isNarrow } = useLayout();
  const issue = getFirstIssue(input);
  return (
    <Card>
      <FieldRow>
        <DryBulbField focusKey="dryBulb" {...sharedProps} {...bindAirField(input, 'dryBulb')} />
        <SecondInputField
          kind={input.kind}
          focusKey="value"
          {...sharedProps}
          {...bindAirField(input, 'value')}
        />
      </FieldRow>
      {/* The line is reserved, so that a message moves nothing. */}
      <View className="min-h-5">
        <FieldMessage
          message={issue?.message}
          isHint={issue?.isProvisional}
          className={clsx(!input.issues.dryBulb && 'text-right')}
        />
      </View>
      <ChoiceGroup
        label="Second input"
        options={isNarrow ? NARROW_KIND_OPTIONS : KIND_OPTIONS}
        value={input.kind}
        onChange={input.setKind}
      />
    </Card>
  );
}
