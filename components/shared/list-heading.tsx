import type { ReactNode } from 'react';

import { AppText } from './app-text';

/** A heading on the canvas, above a group of cards. */
export function ListHeading({ text }: { text: string }): ReactNode {
  return (
    <AppText role="heading" variant="heading" className="pb-2">
      {text}
    </AppText>
  );
}
