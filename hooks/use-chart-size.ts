import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ChartSize } from '@/domain/charts/scene';

import { useLayout } from './use-layout';

const LABEL_FONT_SIZE = 12;
/** Larger labels would leave a phone no plot area; every charted value is also shown as text. */
const MAX_LABEL_SCALE = 1.5;

interface MeasuredChart {
  /** Null until the container has been laid out. */
  size: ChartSize | null;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useChartSize(baseHeight: number): MeasuredChart {
  const [width, setWidth] = useState(0);
  const scale = Math.min(Math.max(useLayout().fontScale, 1), MAX_LABEL_SCALE);
  const height = Math.round(baseHeight * scale);
  const size = useMemo(
    () => (width > 0 ? { width, height, fontSize: LABEL_FONT_SIZE * scale } : null),
    [width, height, scale],
  );

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that is covered by another can report a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
  }
  return { size, height, onLayout };
}
