import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import type { Fact } from '@/domain/trends/overview';

const COLLAPSED_ITEM_COUNT = 4;

export function FactsCard({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Card title="What the log shows" className="grow">
      {facts.length === 0 && (
        <AppText color="muted">
          No missed days, no point flat or rising, and no point left unread at the latest visit.
        </AppText>
      )}
      <View className="gap-2.5">
        {facts.map((fact) => (
          <FactItem key={fact.title} fact={fact} />
        ))}
      </View>
    </Card>
  );
}

function FactItem({ fact }: { fact: Fact }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? fact.items : fact.items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <View className="gap-0.5 border-t border-rule pt-2.5">
      <AppText variant="strong">{fact.title}</AppText>
      {shownItems.map((item, index) => (
        <AppText key={index} variant="detail" color="muted">
          {item}
        </AppText>
      ))}
      {shownItems.length < fact.items.length && (
        <Button
          label="Show all"
          labelSuffix={fact.title}
          variant="plain"
          onPress={() => setIsExpanded(true)}
          className="-mb-2.5 -ml-2 self-start"
        />
      )}
    </View>
  );
}
