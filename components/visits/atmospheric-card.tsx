import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/shared/card';
import { useSettings } from '@/contexts/settings';
import { formatAltitude } from '@/domain/units/air-properties';
import type { AirReading } from '@/types/records';

import { AirRow } from './air-row';
import { useOpenVisit } from './visit-context';

export function AtmosphericCard({
  readings,
  children,
}: {
  readings: AirReading[];
  children?: ReactNode;
}): ReactNode {
  const altitudeText = formatAltitude(useOpenVisit().log.job.altitudeFt, useSettings().unitSystem);
  return (
    <Card title="Atmospheric" note={altitudeText} className="mb-2.5">
      <View className="-mt-2">
        {readings.map((reading) => (
          <AirRow key={reading.id} reading={reading} />
        ))}
      </View>
      {children}
    </Card>
  );
}
