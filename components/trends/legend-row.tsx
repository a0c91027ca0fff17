import { compact } from 'es-toolkit';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { AppText } from '@/components/shared/app-text';
import { ChartShapes } from '@/components/shared/chart-shapes';
import { Icon } from '@/components/shared/icon';
import { Touchable } from '@/components/shared/touchable';
import { AIR_LINE_STYLES, buildSwatch } from '@/domain/charts/line-styles';
import type { AirReadout } from '@/domain/trends/air-readout';

const ROW_CLASSES =
  'min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-2.5 border-t border-rule py-1';

interface LegendRowProps {
  readout: AirReadout;
  isHidden: boolean;
  /** Undefined for a chart's only line, which cannot be hidden. */
  onToggle?: () => void;
}

export function LegendRow({ readout, isHidden, onToggle }: LegendRowProps): ReactNode {
  const swatch = useMemo(
    () => buildSwatch(AIR_LINE_STYLES[readout.key], readout.isPartial),
    [readout.key, readout.isPartial],
  );
  const detail = compact([readout.meanText, isHidden && 'Hidden']).join(' · ');
  const content = (
    <>
      <View aria-hidden className="items-center" style={{ width: swatch.width }}>
        {isHidden ? (
          <Icon glyph={EyeOff} color="muted" size={18} />
        ) : (
          <Svg width={swatch.width} height={swatch.height}>
            <ChartShapes shapes={swatch.shapes} />
          </Svg>
        )}
      </View>
      <View className="min-w-28 shrink grow">
        <AppText color={isHidden ? 'muted' : 'text'}>{readout.label}</AppText>
        {detail !== '' && (
          <AppText variant="label" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <AppText isNumeric variant="label" color="muted">
          {readout.changeText}
        </AppText>
        <AppText
          isNumeric
          variant="heading"
          color={isHidden ? 'muted' : 'text'}
          className="min-w-12 text-right"
        >
          {readout.valueText}
        </AppText>
      </View>
    </>
  );
  if (!onToggle)
    return (
      <View accessible role="group" aria-label={readout.spokenText} className={ROW_CLASSES}>
        {content}
      </View>
    );
  return (
    <Touchable
      role="checkbox"
      aria-checked={!isHidden}
      aria-label={readout.spokenText}
      accessibilityHint="Shows or hides this line"
      onPress={onToggle}
      className={ROW_CLASSES}
    >
      {content}
    </Touchable>
  );
}
