import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AirReading } from './records';

interface CalculatorParams {
  air: Pick<AirReading, 'dryBulbF' | 'inputKind' | 'inputValue'>;
  altitudeFt: number;
}

export type TabParams = {
  Calculator: undefined;
  Jobs: undefined;
  Settings: undefined;
};

/** An editor opened without its record's id creates the record. */
export type StackParams = {
  Tabs: undefined;
  JobCalculator: CalculatorParams;
  Compare: CalculatorParams;
  Job: { jobId: string };
  JobEditor: { jobId?: string };
  ZoneEditor: { jobId: string; zoneId?: string };
  RoomEditor: { jobId: string; zoneId?: string; roomId?: string };
  /** A null `roomId` is the Site tab; `recordId` is a reading to scroll to. */
  Visit: { jobId: string; visitId: string; roomId: string | null; recordId?: string };
  Photos: { jobId: string };
  Photo: { jobId: string; photoId: string };
  Trends: { jobId: string; pointId?: string };
  Export: { jobId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type StackNavigation = NativeStackNavigationProp<StackParams>;
