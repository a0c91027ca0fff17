import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useResolvedScheme } from '@/contexts/appearance';
import { useAdapters } from '@/contexts/services';
import { useFailureToast } from '@/hooks/use-failure-toast';
import type { DateTimeInputProps } from '@/services/ports/platform';

import { AppText } from './app-text';
import { FieldFrame, FieldLabel } from './field-frame';

interface DateTimeFieldProps extends Omit<DateTimeInputProps, 'colorScheme' | 'onError' | 'children'> {
  isInvalid?: boolean;
  readOnly?: boolean;
}

export function DateTimeField({ isInvalid, readOnly, ...inputProps }: DateTimeFieldProps): ReactNode {
  const { DateTimeInput } = useAdapters();
  const colorScheme = useResolvedScheme();
  const showFailure = useFailureToast();
  const valueText = <AppText variant="heading">{inputProps.valueText}</AppText>;
  return (
    <FieldFrame isInvalid={isInvalid}>
      <View className="flex-1">
        <FieldLabel label={inputProps.label} />
        <View className="-mb-1 -mt-2 min-h-12 justify-center px-2.5">
          {readOnly ? (
            valueText
          ) : (
            <DateTimeInput
              {...inputProps}
              colorScheme={colorScheme}
              onError={(error) => showFailure('The picker didn’t open', error)}
            >
              {valueText}
            </DateTimeInput>
          )}
        </View>
      </View>
    </FieldFrame>
  );
}
