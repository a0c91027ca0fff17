import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/shared/card';
import { DeleteButton } from '@/components/shared/delete-button';
import { FormSheet } from '@/components/shared/form-sheet';
import { IconButton } from '@/components/shared/icon-button';
import { LabeledValue } from '@/components/shared/labeled-value';
import { Screen } from '@/components/shared/screen';
import { ScrollBody } from '@/components/shared/scroll-body';
import { SCREEN_GUTTER } from '@/constants/layout';
import { useServices } from '@/contexts/services';
import { formatDate } from '@/domain/dates';
import type { JobLog } from '@/domain/log/job-log';
import { deletePhoto, updatePhoto } from '@/services/photos';
import type { Photo } from '@/types/records';

import { PhotoFormFields, usePhotoForm } from './photo-fields';
import { StoredImage } from './stored-image';

const MAX_WINDOW_HEIGHT_FRACTION = 0.62;

interface PhotoViewerProps {
  log: JobLog;
  photo: Photo;
  onClose: () => void;
}

export function PhotoViewer({ log, photo, onClose }: PhotoViewerProps): ReactNode {
  const services = useServices();
  const { width, height } = useWindowDimensions();
  const [isEditing, setIsEditing] = useState(false);
  const room = log.rooms.find((candidate) => candidate.id === photo.roomId);
  const point = log.points.find((candidate) => candidate.id === photo.pointId);
  const imageHeight = Math.min(
    ((width - 2 * SCREEN_GUTTER) * photo.heightPx) / photo.widthPx,
    height * MAX_WINDOW_HEIGHT_FRACTION,
  );

  const headerActions = log.job.status === 'active' && (
    <>
      <IconButton label="Edit photo" icon={Pencil} onPress={() => setIsEditing(true)} />
      <DeleteButton
        label="Delete photo"
        title="Delete this photo?"
        getMessage={() => 'This can’t be undone.'}
        onDelete={() => deletePhoto(services, photo)}
        onDeleted={onClose}
      />
    </>
  );
  return (
    <Screen title="Photo" subtitle={log.job.name} onBack={onClose} headerActions={headerActions}>
      <ScrollBody>
        {/* Focusable, so that a keyboard can scroll a screen that has no other control. */}
        <View
          tabIndex={0}
          className="min-h-24 overflow-hidden rounded-lg bg-card"
          style={{ height: imageHeight }}
        >
          <StoredImage photo={photo} contentFit="contain" />
        </View>
        <Card className="gap-2.5">
          <LabeledValue label="Caption" value={photo.caption ?? 'None'} />
          <LabeledValue
            label="Linked to"
            value={compact([room?.name, point?.label]).join(' · ') || 'No room'}
          />
          <LabeledValue label="Taken" value={formatDate(photo.takenAt, 'dateTime')} />
        </Card>
      </ScrollBody>
      {isEditing && <EditPhotoSheet log={log} photo={photo} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

function EditPhotoSheet({ log, photo, onClose }: PhotoViewerProps): ReactNode {
  const services = useServices();
  const form = usePhotoForm(photo);
  return (
    <FormSheet
      title="Edit photo"
      form={form}
      onSave={() => form.submitForm((fields) => updatePhoto(services, photo, fields), onClose)}
      onClose={onClose}
    >
      <PhotoFormFields log={log} form={form} />
    </FormSheet>
  );
}
