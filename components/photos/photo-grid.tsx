import { chunk } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ElementList } from '@/components/shared/element-list';
import { MessagePanel } from '@/components/shared/message-panel';
import { useLayout } from '@/hooks/use-layout';
import type { Photo } from '@/types/records';

import { PhotoThumbnail } from './photo-thumbnail';

/** Shows `photos` newest first. */
export function PhotoGrid({ photos }: { photos: Photo[] }): ReactNode {
  const columnCount = useLayout().isWide ? 6 : 3;
  if (photos.length === 0)
    return (
      <MessagePanel icon={Images} title="No photos yet" message="Open a visit and tap Photo to add one." />
    );
  const rows = chunk([...photos].reverse(), columnCount).map((rowPhotos) => (
    <View key={rowPhotos[0]?.id} className="-mx-1 flex-row">
      {rowPhotos.map((photo) => (
        <View key={photo.id} className="p-1" style={{ width: `${100 / columnCount}%` }}>
          <PhotoThumbnail photo={photo} />
        </View>
      ))}
    </View>
  ));
  return <ElementList elements={rows} />;
}
