import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import type { Photo } from '@/types/records';

/** Fills its parent with the photo, or with a placeholder when the file is missing or unreadable. */
export function StoredImage({
  photo,
  contentFit,
}: {
  photo: Photo;
  contentFit: 'cover' | 'contain';
}): ReactNode {
  const uri = usePhotoUri(photo.fileUri);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === undefined) return null;
  if (uri === null || uri === failedUri) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-1">
        <Icon glyph={ImageOff} color="muted" size={24} />
        <AppText variant="label" color="muted" className="text-center">
          File missing
        </AppText>
      </View>
    );
  }
  // A disk cache would keep a copy of a photo after the user has deleted it.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={photo.caption ?? 'Photo'}
      contentFit={contentFit}
      cachePolicy="memory"
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
