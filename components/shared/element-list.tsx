import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { difference } from 'es-toolkit';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '@/constants/layout';
import { useLayout } from '@/hooks/use-layout';

import { FormScrollView } from './scroll-body';

interface ElementListProps {
  /** Each needs a key that names its record, so that a recycled cell never inherits state or focus. */
  elements: ReactElement[];
  /** The list scrolls to the element with this key. */
  revealedKey?: string;
  onEndReached?: () => void;
  hasLeftGutter?: boolean;
}

/** A virtualized list of mixed rows: only the elements near the viewport are mounted. */
export function ElementList({
  elements,
  revealedKey,
  onEndReached,
  hasLeftGutter = true,
}: ElementListProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ReactElement>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const revealedIndex = elements.findIndex((element) => element.key === revealedKey);
  useEffect(() => {
    if (isLoaded && revealedIndex > 0) void listRef.current?.scrollToIndex({ index: revealedIndex });
  }, [isLoaded, revealedIndex]);

  return (
    <FlashList
      ref={listRef}
      data={elements}
      renderItem={({ item }) => item}
      onLoad={() => setIsLoaded(true)}
      renderScrollComponent={FormScrollView}
      onEndReached={onEndReached}
      // Cells that are recycled, or keyed by record, end up out of the visual order that focus follows.
      maxItemsInRecyclePool={0}
      // Rows are added at the top, where they should show and not be scrolled away.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: 12,
        paddingBottom: bottom + 6,
        paddingLeft: hasLeftGutter ? SCREEN_GUTTER : 0,
        paddingRight: SCREEN_GUTTER,
      }}
    />
  );
}

interface SplitListProps extends Pick<ElementListProps, 'revealedKey'> {
  /** The whole list, for a phone. */
  elements: ReactElement[];
  /** Those of `elements` that move to a second list on a tablet. */
  rightElements: ReactElement[];
}

export function SplitList({ elements, rightElements, revealedKey }: SplitListProps): ReactNode {
  const { isWide } = useLayout();
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <ElementList
          elements={isWide ? difference(elements, rightElements) : elements}
          revealedKey={revealedKey}
        />
      </View>
      {isWide && (
        <View className="flex-1">
          <ElementList elements={rightElements} revealedKey={revealedKey} hasLeftGutter={false} />
        </View>
      )}
    </View>
  );
}
