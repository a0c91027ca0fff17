import { clsx } from 'clsx';
import { memo, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAdapters } from '@/contexts/services';

import { AppText } from './app-text';
import { TAB_ROLE, Touchable } from './touchable';

/** Keeps part of the previous tab in view, as a cue that the row scrolls. */
const SCROLL_MARGIN = 72;

interface TabItem<Key> {
  key: Key;
  label: string;
  /** Follows the label and is never truncated, such as `4/5`. */
  suffix?: string;
  /** Read in place of `suffix`. */
  spokenSuffix?: string;
}

interface HeaderTabsProps<Key> {
  tabs: readonly TabItem<Key>[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function HeaderTabs<Key extends string | null>({
  tabs,
  selectedKey,
  onSelect,
}: HeaderTabsProps<Key>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToOffset = useCallback(
    (x: number) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, x - SCROLL_MARGIN), animated: !isMotionReduced }),
    [isMotionReduced],
  );
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="tablist" className="flex-row px-1">
        {tabs.map(({ key, ...tab }) => (
          <MemoizedTab
            key={key ?? ''}
            tabKey={key}
            {...tab}
            isSelected={key === selectedKey}
            onSelect={onSelect}
            onReveal={scrollToOffset}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface TabProps<Key> extends Omit<TabItem<Key>, 'key'> {
  tabKey: Key;
  isSelected: boolean;
  onSelect: (key: Key) => void;
  onReveal: (x: number) => void;
}

function Tab<Key>({
  tabKey,
  label,
  suffix,
  spokenSuffix,
  isSelected,
  onSelect,
  onReveal,
}: TabProps<Key>): ReactNode {
  const { playSelectionHaptic } = useAdapters();
  const offsetRef = useRef(0);
  useEffect(() => {
    if (isSelected) onReveal(offsetRef.current);
  }, [isSelected, onReveal]);

  const textProps = isSelected
    ? ({ variant: 'strong', color: 'onHeader' } as const)
    : ({ color: 'onHeaderMuted' } as const);
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={spokenSuffix ? `${label}, ${spokenSuffix}` : label}
      onPress={() => {
        playSelectionHaptic();
        onSelect(tabKey);
      }}
      onLayout={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.layout.x;
        if (isSelected) onReveal(offsetRef.current);
      }}
      className="min-w-12 justify-end px-3"
    >
      <View
        className={clsx(
          'flex-row justify-center gap-1 border-b-[3px] pb-2.5',
          isSelected ? 'border-tab-indicator' : 'border-transparent',
        )}
      >
        <AppText {...textProps} numberOfLines={1} className="max-w-44">
          {label}
        </AppText>
        {suffix && <AppText {...textProps}>{suffix}</AppText>}
      </View>
    </Touchable>
  );
}

// memo() drops the type parameter.
const MemoizedTab = memo(Tab) as typeof Tab;
