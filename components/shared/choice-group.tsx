/** A single choice among a few options, drawn as a segmented control or as pill chips. */
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/contexts/services';

import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

const VARIANTS = {
  segmented: {
    group: 'rounded-md bg-field',
    item: 'grow rounded-md px-1',
    selected: 'bg-action',
    unselected: '',
  },
  chips: {
    group: 'gap-2',
    item: 'rounded-full border px-4',
    selected: 'border-action bg-action',
    unselected: 'border-rule bg-card',
  },
};

type Variant = keyof typeof VARIANTS;

export interface ChoiceGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: Variant;
}

function UnmemoizedChoiceGroup<Value extends string | null>({
  label,
  options,
  value,
  onChange,
  variant = 'segmented',
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row flex-wrap', VARIANTS[variant].group)}
    >
      {options.map((option) => (
        <Choice
          key={option.value ?? ''}
          label={option.label}
          variant={variant}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

// memo() drops the type parameter.
export const ChoiceGroup = memo(UnmemoizedChoiceGroup) as typeof UnmemoizedChoiceGroup;

interface ChoiceProps {
  label: string;
  variant: Variant;
  isSelected: boolean;
  onSelect: () => void;
}

export function Choice({ label, variant, isSelected, onSelect }: ChoiceProps): ReactNode {
  const { playSelectionHaptic } = useAdapters();
  const classNames = VARIANTS[variant];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      className={clsx(
        'min-w-12 max-w-64 items-center justify-center',
        classNames.item,
        isSelected ? classNames.selected : classNames.unselected,
      )}
    >
      <AppText variant="control" color={isSelected ? 'onAction' : 'text'} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}
