import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from './button';
import { MessagePanel } from './message-panel';

export function LoadFailure({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactNode {
  return (
    <MessagePanel icon={TriangleAlert} title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </MessagePanel>
  );
}
