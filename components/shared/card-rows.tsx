import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const KEY_SEPARATOR = '|';

/** Arranges keyed cards as list rows: one card to a row on a phone, two on a tablet. */
export function createCardRows(cards: ReactElement[], isWide: boolean): ReactElement[] {
  return chunk(cards, isWide ? 2 : 1).map((rowCards) => (
    <View key={rowCards.map((card) => card.key).join(KEY_SEPARATOR)} className="flex-row gap-4 pb-2.5">
      <View className="flex-1">{rowCards[0]}</View>
      {isWide && <View className="flex-1">{rowCards[1]}</View>}
    </View>
  ));
}

/** The key of the row that holds the card with `cardKey`. */
export function findCardRowKey(rows: ReactElement[], cardKey: string | undefined): string | undefined {
  return (
    cardKey &&
    rows.map((row) => String(row.key)).find((rowKey) => rowKey.split(KEY_SEPARATOR).includes(cardKey))
  );
}
