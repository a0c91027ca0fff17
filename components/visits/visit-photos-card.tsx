import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/photo-thumbnail';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';

import { useOpenVisit } from './visit-context';

/** The photos taken at this visit in one room, or on the site when `roomId` is null. */
export function VisitPhotosCard({ roomId }: { roomId: string | null }): ReactNode {
  const { log, visit, readOnly } = useOpenVisit();
  const photos = log.photos.filter((photo) => photo.visitId === visit.id && photo.roomId === roomId);
  return (
    <Card title="Photos" className="mb-2.5">
      {photos.length === 0 && (
        <AppText color="muted">None at this visit.{!readOnly && ' Tap Photo to add one.'}</AppText>
      )}
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo) => (
          <View key={photo.id} className="w-1/3 p-1">
            <PhotoThumbnail photo={photo} />
          </View>
        ))}
      </View>
    </Card>
  );
}
