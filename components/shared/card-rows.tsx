import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Arranges keyed cards as list rows: one card to a row on a phone, two on a tablet. */
export function createCardRows(cards: ReactElement[], isWide: boolean): ReactElement[] {
  return chunk(cards, isWide ? 2 : 1).map(([firstCard, secondCard]) => (
    <View key={firstCard?.key} className="flex-row gap-4 pb-2.5">
      <View className="flex-1">{firstCard}</View>
      {isWide && <View className="flex-1">{secondCard}</View>}
    </View>
  ));
}
