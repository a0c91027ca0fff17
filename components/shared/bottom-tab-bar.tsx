import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/contexts/services';
import type { TabParams } from '@/types/navigation';

import { AppText } from './app-text';
import { Icon } from './icon';
import { TAB_ROLE, Touchable } from './touchable';

const TABS: { name: keyof TabParams; icon: LucideIcon }[] = [
  { name: 'Calculator', icon: Calculator },
  { name: 'Jobs', icon: ClipboardList },
  { name: 'Settings', icon: Settings },
];

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { playSelectionHaptic } = useAdapters();
  return (
    <View className="border-t border-rule bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-[560px] flex-row self-center p-1.5">
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'action' : 'muted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => {
                playSelectionHaptic();
                navigation.navigate(name);
              }}
              className={clsx('grow items-center gap-0.5 rounded-md py-1.5', isSelected && 'bg-action-soft')}
            >
              <Icon glyph={icon} color={color} size={22} />
              <AppText
                variant="badge"
                color={color}
                maxFontSizeMultiplier={2}
                className="min-w-16 text-center"
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
