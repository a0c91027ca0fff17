/** The frame of every screen: the dark header above the canvas. */
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface ScreenFrameProps {
  title: string;
  subtitle?: ReactNode;
  onBack?: () => void;
  headerActions?: ReactNode;
  /** Tabs or a search field, under the title. */
  headerFooter?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  headerActions,
  headerFooter,
  children,
}: ScreenFrameProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { isLargeText } = useLayout();
  const sideInsets = { paddingLeft: left, paddingRight: right };
  return (
    <View className="flex-1 bg-canvas">
      <View className="bg-header" style={{ paddingTop: top, ...sideInsets }}>
        <View className="min-h-18 flex-row items-center gap-2.5 px-4 py-3">
          {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
          <View className="flex-1">
            <AppText
              role="heading"
              variant={isLargeText ? 'heading' : 'title'}
              color="onHeader"
              numberOfLines={1}
            >
              {title}
            </AppText>
            {typeof subtitle === 'string' ? (
              <AppText variant="detail" color="onHeaderMuted" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : (
              subtitle
            )}
          </View>
          {headerActions}
        </View>
        {headerFooter}
      </View>
      <View className="flex-1" style={sideInsets}>
        {children}
      </View>
    </View>
  );
}
