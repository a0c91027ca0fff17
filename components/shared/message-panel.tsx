import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';
import { ScrollBody } from './scroll-body';

interface MessagePanelProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** The body of a screen that is empty or has failed. */
export function MessagePanel({ icon, title, message, children }: MessagePanelProps): ReactNode {
  return (
    <ScrollBody isNarrow>
      <Card>
        <View className="items-center gap-3 px-2 py-6">
          <View className="h-16 w-16 items-center justify-center rounded-full bg-action-soft">
            <Icon glyph={icon} color="action" size={28} />
          </View>
          <AppText role="heading" variant="value" className="max-w-full text-center">
            {title}
          </AppText>
          <AppText color="muted" className="max-w-full text-center">
            {message}
          </AppText>
          {children}
        </View>
      </Card>
    </ScrollBody>
  );
}
