import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/contexts/appearance';

export function LoadingIndicator(): ReactNode {
  return <ActivityIndicator aria-label="Loading" size="large" color={usePalette().action} className="p-12" />;
}
