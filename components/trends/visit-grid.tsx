import { clsx } from 'clsx';
import { compact, zip } from 'es-toolkit';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import { NO_VALUE, NOT_APPLICABLE } from '@/constants/labels';
import { formatDate } from '@/domain/dates';
import { formatCount } from '@/domain/units/numbers';
import { useLayout } from '@/hooks/use-layout';
import type { Visit } from '@/types/records';

const ROW_HEIGHT = 44;
const COLUMN_WIDTH = 64;
const SPOKEN_TEXTS: Record<string, string> = {
  [NO_VALUE]: 'no reading',
  [NOT_APPLICABLE]: 'not part of this visit',
};

interface GridCell {
  text: string;
  detail?: string;
  isAtGoal?: boolean;
}

export interface GridRow {
  key: string;
  label: string;
  detail?: string;
  /** One per visit. */
  cells: GridCell[];
}

/** Rows by visits. The labels stay fixed while the visits scroll, starting at the latest. */
export function VisitGrid({ visits, rows }: { visits: Visit[]; rows: GridRow[] }): ReactNode {
  const { fontScale, isLargeText } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  // Both halves need the same fixed row height to stay aligned.
  const rowStyle = { height: ROW_HEIGHT * fontScale };
  const cellStyle = { width: COLUMN_WIDTH * fontScale };
  const columns = visits.map((visit) => ({
    id: visit.id,
    day: formatDate(visit.visitedAt, 'day'),
    time: formatDate(visit.visitedAt, 'time'),
  }));

  return (
    <View className="flex-row">
      <View className={clsx('max-w-64 border-r border-rule', isLargeText ? 'w-1/2' : 'w-[36%]')}>
        <View aria-hidden className="flex-row items-center gap-1" style={rowStyle}>
          <AppText variant="label" color="muted" className="shrink">
            {formatCount(visits.length, 'visit')}
          </AppText>
          <Icon glyph={MoveHorizontal} color="muted" size={16} />
        </View>
        {rows.map((row) => (
          <View
            key={row.key}
            accessible
            className="justify-center border-t border-rule pr-2"
            style={rowStyle}
          >
            <AppText variant="control" numberOfLines={row.detail ? 1 : 2}>
              {row.label}
            </AppText>
            {row.detail && (
              <AppText variant="label" color="muted" numberOfLines={1}>
                {row.detail}
              </AppText>
            )}
          </View>
        ))}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1 }}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <View className="grow">
          <View aria-hidden className="flex-row" style={rowStyle}>
            {columns.map((column) => (
              <View key={column.id} className="grow items-end justify-center pr-2" style={cellStyle}>
                <AppText variant="badge">{column.day}</AppText>
                <AppText variant="label" color="muted" numberOfLines={1}>
                  {column.time}
                </AppText>
              </View>
            ))}
          </View>
          {rows.map((row) => (
            <View key={row.key} className="flex-row border-t border-rule" style={rowStyle}>
              {zip(columns, row.cells).map(([column, { text, detail, isAtGoal }]) => (
                <View
                  key={column.id}
                  accessible
                  role="group"
                  aria-label={compact([
                    SPOKEN_TEXTS[text] ?? text,
                    detail,
                    isAtGoal && 'at goal',
                    row.label,
                    column.day,
                    column.time,
                  ]).join(', ')}
                  className={clsx('grow items-end justify-center pr-2', isAtGoal && 'bg-at-goal-soft')}
                  style={cellStyle}
                >
                  <AppText
                    isNumeric
                    variant={isAtGoal ? 'control' : 'detail'}
                    color={isAtGoal ? 'atGoal' : 'text'}
                    className="text-right"
                  >
                    {isAtGoal ? `✓ ${text}` : text}
                  </AppText>
                  {detail && (
                    <AppText variant="label" color="muted">
                      {detail}
                    </AppText>
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
