/** The two numeric fields that describe air, for the calculator, Compare and a visit's air rows. */
import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/shared/app-text';
import { createOptions } from '@/components/shared/choice-group';
import { Dropdown } from '@/components/shared/dropdown';
import { NumberField } from '@/components/shared/number-field';
import { INPUT_KIND_LABELS, INPUT_KIND_NARROW_LABELS, INPUT_KIND_SHORT_LABELS } from '@/constants/labels';
import { useSettings } from '@/contexts/settings';
import { getInputUnit, UNITS } from '@/domain/units/units';
import { useLayout } from '@/hooks/use-layout';
import { INPUT_KINDS, type InputKind } from '@/types/records';

type FieldProps = Omit<ComponentProps<typeof NumberField>, 'label' | 'unit'>;

const INPUT_KIND_OPTIONS = createOptions(INPUT_KINDS, INPUT_KIND_LABELS);

export function DryBulbField(props: FieldProps): ReactNode {
  return <NumberField label="Dry bulb" unit={UNITS[useSettings().unitSystem].temperature} {...props} />;
}

export function SecondInputField({ kind, ...props }: FieldProps & { kind: InputKind }): ReactNode {
  const unit = getInputUnit(kind, useSettings().unitSystem);
  return (
    <NumberField
      label={INPUT_KIND_LABELS[kind]}
      unit={unit}
      isSigned={kind === 'dewPoint' || kind === 'wetBulb'}
      {...props}
    />
  );
}

interface InputKindDropdownProps {
  kind: InputKind;
  /** Names the air that the input belongs to. */
  airName: string;
  sheetMessage?: string;
  onChange: (kind: InputKind) => void;
}

export function InputKindDropdown({
  kind,
  airName,
  sheetMessage,
  onChange,
}: InputKindDropdownProps): ReactNode {
  const label = (useLayout().isNarrow ? INPUT_KIND_NARROW_LABELS : INPUT_KIND_SHORT_LABELS)[kind];
  return (
    <Dropdown
      label={`${label}, second input, ${airName}`}
      sheetTitle="Second input"
      sheetMessage={sheetMessage}
      options={INPUT_KIND_OPTIONS}
      value={kind}
      onChange={onChange}
    >
      <AppText variant="control" color="action" className="shrink">
        {label}
      </AppText>
    </Dropdown>
  );
}
