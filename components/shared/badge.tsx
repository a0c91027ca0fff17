import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STANDING_LABELS } from '@/constants/labels';
import type { Standing } from '@/domain/log/goals';

import { AppText } from './app-text';
import { Icon } from './icon';

/** The tinted background that goes with each text colour. */
export const TONE_BACKGROUNDS = {
  action: 'bg-action-soft',
  atGoal: 'bg-at-goal-soft',
  aboveGoal: 'bg-above-goal-soft',
  danger: 'bg-danger-soft',
  muted: 'bg-field',
};

export type Tone = keyof typeof TONE_BACKGROUNDS;

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: LucideIcon }): ReactNode {
  return (
    <View
      className={clsx('max-w-full flex-row items-center gap-1 rounded-sm px-2 py-1', TONE_BACKGROUNDS[tone])}
    >
      {icon && <Icon glyph={icon} color={tone} size={13} />}
      <AppText variant="badge" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

/** A blank reading has no badge. */
export function GoalBadge({ standing }: { standing: Standing }): ReactNode {
  if (standing === 'noReading') return null;
  return (
    <Badge label={STANDING_LABELS[standing]} tone={standing} icon={standing === 'atGoal' ? Check : ArrowUp} />
  );
}
