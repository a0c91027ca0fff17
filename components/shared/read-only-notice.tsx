import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { READ_ONLY_MESSAGE } from '@/constants/labels';

import { Notice } from './notice';

export function ReadOnlyNotice(): ReactNode {
  return <Notice tone="action" icon={Lock} message={READ_ONLY_MESSAGE} />;
}
