import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Touchable } from '@/components/shared/touchable';
import { formatDate } from '@/domain/dates';
import type { StackNavigation } from '@/types/navigation';
import type { Photo } from '@/types/records';

import { StoredImage } from './stored-image';

export function PhotoThumbnail({ photo }: { photo: Photo }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Touchable
      aria-label={compact(['View photo', photo.caption, formatDate(photo.takenAt, 'dayTime')]).join(', ')}
      onPress={() => navigation.navigate('Photo', { jobId: photo.jobId, photoId: photo.id })}
      className="aspect-square overflow-hidden rounded-md bg-action-soft"
    >
      <StoredImage photo={photo} contentFit="cover" />
    </Touchable>
  );
}
