import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import { Touchable } from '@/components/shared/touchable';
import { describeVisit } from '@/domain/log/descriptions';
import type { StackNavigation } from '@/types/navigation';
import type { Visit } from '@/types/records';

interface VisitLinkProps {
  visit: Visit;
  roomId: string | null;
  /** The chart's value at this visit. */
  valueText?: string;
}

/** Names a chart's selected visit, and leads to it. */
export function VisitLink({ visit, roomId, valueText }: VisitLinkProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const label = describeVisit(visit);
  return (
    <Touchable
      aria-label={compact([label, valueText, 'open visit']).join(', ')}
      // Returns to the visit's screen when it is already in the stack.
      onPress={() =>
        navigation.navigate('Visit', { jobId: visit.jobId, visitId: visit.id, roomId }, { pop: true })
      }
      className="flex-row items-center gap-1"
    >
      <AppText variant="control" color="action" className="shrink">
        {label}
      </AppText>
      <Icon glyph={ChevronRight} color="action" size={16} />
      <AppText isNumeric variant="heading" className="shrink-0 grow text-right">
        {valueText}
      </AppText>
    </Touchable>
  );
}
