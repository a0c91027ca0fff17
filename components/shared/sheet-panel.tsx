import { type ReactNode, useEffect, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { useAdapters } from '@/contexts/services';
import { focusedFieldStore } from '@/hooks/use-field-focus';

import { AppText } from './app-text';
import { Notice } from './notice';

const FIELD_MESSAGE_SPACE = 24;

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
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  /** The keyboard shrinks the sheet without scrolling it, which can hide the focused field. */
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const input = focusedFieldStore.getState().field?.inputRef.current;
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_x, y, _width, height) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, y + height + FIELD_MESSAGE_SPACE - layout.height),
        animated: false,
      }),
    );
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        onLayout={revealFocusedField}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        className="grow-0 outline-none"
      >
        <View ref={contentRef} className="gap-3 px-4 pb-1 pt-5">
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
