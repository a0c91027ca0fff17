import { compact } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/contexts/services';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const GLYPHS = {
  radio: { checked: CircleDot, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface SelectableRowProps {
  role: keyof typeof GLYPHS;
  label: string;
  detail?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function SelectableRow({ role, label, detail, isChecked, onPress }: SelectableRowProps): ReactNode {
  const { playSelectionHaptic } = useAdapters();
  return (
    <Touchable
      role={role}
      aria-label={compact([label, detail]).join(', ')}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="flex-row items-center gap-3 py-2"
    >
      <Icon
        glyph={GLYPHS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'action' : 'fieldOutline'}
        size={24}
      />
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText className="shrink">{label}</AppText>
        {detail && (
          <AppText variant="detail" color="muted" className="shrink">
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
