import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { type Tone, TONE_BACKGROUNDS } from './badge';
import { Icon } from './icon';

interface NoticeProps {
  /** Renders nothing when null. */
  message: string | null;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
}

export function Notice({ message, tone = 'danger', icon = TriangleAlert, action }: NoticeProps): ReactNode {
  if (message === null) return null;
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-2.5 rounded-md px-3',
        TONE_BACKGROUNDS[tone],
      )}
    >
      <Icon glyph={icon} color={tone} />
      <AppText variant="control" color={tone} className="shrink grow basis-24 py-3">
        {message}
      </AppText>
      {action}
    </View>
  );
}
