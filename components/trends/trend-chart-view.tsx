import { clamp } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Svg } from 'react-native-svg';

import { ChartShapes } from '@/components/shared/chart-shapes';
import { useAdapters } from '@/contexts/services';
import {
  buildCursorShapes,
  buildTrendChart,
  findNearestVisitIndex,
  type TrendData,
} from '@/domain/charts/trend-chart';
import { spellOutUnits } from '@/domain/units/units';
import { useChartSize } from '@/hooks/use-chart-size';

/** A drag belongs to the chart once it moves this far sideways, and to the scroll view if it moves this far vertically first. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_OFFSETS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

interface TrendChartViewProps {
  /** Must be memoized: the lines are rebuilt only when it changes. */
  data: TrendData;
  height: number;
  /** One sentence, for screen readers. */
  summary: string;
  /** What a screen reader hears for the selected visit. */
  readout: string;
  /** Null draws no cursor, and counts as the last visit. */
  selectedIndex: number | null;
  onSelect: (visitIndex: number) => void;
}

/** A chart whose visits are chosen by tap, drag, arrow keys or a screen reader's adjust gesture. */
export function TrendChartView({
  data,
  height: baseHeight,
  summary,
  readout,
  selectedIndex,
  onSelect,
}: TrendChartViewProps): ReactNode {
  const { playSelectionHaptic } = useAdapters();
  const { size, height, onLayout } = useChartSize(baseHeight);
  const chart = useMemo(() => size && buildTrendChart(data, size), [data, size]);
  const lastIndex = data.visits.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;

  function selectVisit(index: number): void {
    if (index === selectedIndex) return;
    playSelectionHaptic();
    onSelect(index);
  }

  function selectAtPosition({ x }: { x: number }): void {
    if (chart) selectVisit(findNearestVisitIndex(chart, x));
  }

  function stepSelection(command: string): void {
    const offset = STEP_OFFSETS[command];
    if (offset) selectVisit(clamp(currentIndex + offset, 0, lastIndex));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectAtPosition),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectAtPosition),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={summary}
        aria-valuemin={1}
        aria-valuemax={lastIndex + 1}
        aria-valuenow={currentIndex + 1}
        aria-valuetext={spellOutUnits(readout)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => stepSelection(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => stepSelection(nativeEvent.key)}
        onLayout={onLayout}
        style={{ height }}
      >
        {chart && (
          <Svg width={chart.width} height={chart.height}>
            <ChartShapes shapes={chart.shapes} />
            {selectedIndex !== null && <ChartShapes shapes={buildCursorShapes(chart, selectedIndex)} />}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
