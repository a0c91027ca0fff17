import { memo, type ReactNode } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/contexts/appearance';
import type { Shape } from '@/domain/charts/scene';

/** Draws scene shapes inside an `<Svg>`. Memoized, so that a layer that has not changed is not redrawn. */
export const ChartShapes = memo(function ChartShapes({ shapes }: { shapes: Shape[] }): ReactNode {
  const palette = usePalette();
  return shapes.map((shape, index) => {
    if (shape.type === 'text') {
      return (
        <SvgText
          key={index}
          x={shape.x}
          y={shape.y}
          textAnchor={shape.anchor}
          fill={palette[shape.color]}
          fontSize={shape.fontSize}
          fontFamily={shape.isBold ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
        >
          {shape.text}
        </SvgText>
      );
    }
    if (shape.d === '') return null;
    return (
      <Path
        key={index}
        d={shape.d}
        fill={shape.fill ? palette[shape.fill] : 'none'}
        stroke={shape.stroke ? palette[shape.stroke] : 'none'}
        strokeWidth={shape.strokeWidth}
        strokeDasharray={shape.dashPattern}
        strokeLinejoin="round"
        opacity={shape.opacity}
      />
    );
  });
});
