import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE, REGULAR_MIN_WIDTH, TWO_COLUMN_MIN_WIDTH } from '@/constants/layout';
import { useAdapters } from '@/contexts/services';

interface Layout {
  isNarrow: boolean;
  isWide: boolean;
  isLargeText: boolean;
  fontScale: number;
}

export function useLayout(): Layout {
  // Window dimensions also change, and so re-render this, when the system's font scale does.
  const { width } = useWindowDimensions();
  const fontScale = useAdapters().getFontScale();
  return {
    isNarrow: width < REGULAR_MIN_WIDTH,
    isWide: width >= TWO_COLUMN_MIN_WIDTH,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
    fontScale,
  };
}
