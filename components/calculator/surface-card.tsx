import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Droplets from 'lucide-react-native/icons/droplets';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Icon } from '@/components/shared/icon';
import { Notice } from '@/components/shared/notice';
import { NumberField } from '@/components/shared/number-field';
import { Touchable } from '@/components/shared/touchable';
import { LOGGED_TEMPERATURE_RANGE_F } from '@/constants/limits';
import { useSettings } from '@/contexts/settings';
import { checkSurface } from '@/domain/calculator/surface-check';
import { parseQuantityInRange } from '@/domain/input/number-rules';
import type { Condition } from '@/domain/psychrometrics';
import { formatRoundedEntry, UNITS } from '@/domain/units/units';
import { useAnnouncement } from '@/hooks/use-announcement';

export function SurfaceCard({ condition }: { condition: Condition | null }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card className="py-0.5">
      <Touchable
        aria-label="Check a surface"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-2.5"
      >
        <Icon glyph={Thermometer} />
        <AppText variant="strong" className="flex-1">
          Check a surface
        </AppText>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && <SurfaceForm condition={condition} />}
    </Card>
  );
}

function SurfaceForm({ condition }: { condition: Condition | null }): ReactNode {
  const { unitSystem } = useSettings();
  const unit = UNITS[unitSystem].temperature;
  // The unit is kept with the text, so that a change of units converts the temperature.
  const [entry, setEntry] = useState({ text: '', unit });
  const [isFocused, setIsFocused] = useState(false);

  const { value: surfaceF, issue } = parseQuantityInRange(
    entry.text,
    'Surface',
    entry.unit,
    LOGGED_TEMPERATURE_RANGE_F,
  );
  const check = surfaceF !== null && condition ? checkSurface(surfaceF, condition, unitSystem) : null;
  useAnnouncement(check?.message ?? null);

  return (
    <View className="gap-2.5 pb-3">
      <NumberField
        label="Surface temperature"
        unit={unit}
        isSigned
        value={entry.unit === unit || surfaceF === null ? entry.text : formatRoundedEntry(surfaceF, unit)}
        onChangeText={(text) => setEntry({ text, unit })}
        onFocusChange={setIsFocused}
        keyboardNote={check?.message}
        error={isFocused && issue?.isProvisional ? null : issue?.message}
      />
      {check ? (
        <Notice
          message={check.message}
          tone={check.willCondense ? 'aboveGoal' : 'action'}
          icon={check.willCondense ? Droplets : Thermometer}
        />
      ) : (
        <AppText variant="detail" color="muted">
          {condition
            ? 'Type the temperature of a wall, pipe or window to see how far it is from the dew point.'
            : 'Enter the air’s two readings first.'}
        </AppText>
      )}
    </View>
  );
}
