import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { useAdapters } from '@/contexts/services';

import { AppText } from './app-text';
import { Notice } from './notice';

interface SheetPanelProps {
  title: string;
  /** Shown inline as well, because a toast appears behind an open sheet. */
  failureMessage?: string | null;
  actions: ReactNode;
  children?: ReactNode;
}

/** The content of a sheet: a title and body that scroll, above fixed buttons. */
export function SheetPanel({ title, failureMessage = null, actions, children }: SheetPanelProps): ReactNode {
  const { screenReader } = useAdapters();
  useEffect(() => screenReader.announceMessage(title), [screenReader, title]);
  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="grow-0 outline-none">
        <View className="gap-3 px-4 pb-1 pt-5">
          <AppText role="heading" variant="value">
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
      <View className="gap-2.5 p-4">
        <Notice message={failureMessage} />
        <View className="flex-row flex-wrap gap-2.5">{actions}</View>
      </View>
    </>
  );
}
