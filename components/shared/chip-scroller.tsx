import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { SCREEN_GUTTER } from '@/constants/layout';

import { Choice, type ChoiceGroupProps } from './choice-group';

const SCROLL_MARGIN = 72;

/** One scrolling row of chips, for a choice among many options. It opens scrolled to the selected one. */
export function ChipScroller<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: Omit<ChoiceGroupProps<Value>, 'variant'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [initialValue] = useState(value);
  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER }}
      >
        <View role="radiogroup" aria-label={label} className="flex-row gap-2">
          {options.map((option) => (
            <View
              key={option.value ?? ''}
              onLayout={
                option.value === initialValue
                  ? ({ nativeEvent }) =>
                      scrollRef.current?.scrollTo({
                        x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN),
                        animated: false,
                      })
                  : undefined
              }
            >
              <Choice
                label={option.label}
                variant="chips"
                isSelected={option.value === value}
                onSelect={() => onChange(option.value)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
