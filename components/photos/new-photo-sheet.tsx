import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormSheet } from '@/components/shared/form-sheet';
import { useServices } from '@/contexts/services';
import type { JobLog } from '@/domain/log/job-log';
import type { PhotoDestination } from '@/services/photo-capture';
import { createPhoto, type NewPhoto } from '@/services/photos';

import { PhotoFormFields, usePhotoForm } from './photo-fields';
import { PhotoSourcePanel } from './photo-source-panel';

interface NewPhotoSheetProps {
  log: JobLog;
  destination: PhotoDestination;
  /** A photo that was picked before the app restarted. */
  recoveredPhoto?: NewPhoto;
  onClose: () => void;
}

/** Picks an image, then takes its caption and link. A failed save keeps the image for Retry or Discard. */
export function NewPhotoSheet({ log, destination, recoveredPhoto, onClose }: NewPhotoSheetProps): ReactNode {
  const services = useServices();
  const form = usePhotoForm(destination);
  const [photo, setPhoto] = useState(recoveredPhoto);
  const hasFailed = form.failureMessage !== null;

  function closeSheet(): void {
    // The picker's copy still has its GPS tags.
    if (photo) services.imageEncoder.deleteTemporaryFile(photo.sourceUri);
    onClose();
  }

  function savePhoto(): void {
    if (photo) form.submitForm((fields) => createPhoto(services, { ...photo, ...fields }), closeSheet);
  }

  return (
    <FormSheet
      title={recoveredPhoto ? `Recovered photo for ${log.job.name}` : 'New photo'}
      form={{ ...form, isDirty: photo !== undefined }}
      saveLabel={hasFailed ? 'Retry' : 'Save photo'}
      cancelLabel="Discard"
      onSave={savePhoto}
      onClose={closeSheet}
      replacementPanel={
        !photo && <PhotoSourcePanel destination={destination} onPicked={setPhoto} onCancel={onClose} />
      }
    >
      <View className="h-48 overflow-hidden rounded-md bg-field">
        <Image
          source={photo?.sourceUri}
          accessibilityLabel="The new photo"
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <PhotoFormFields log={log} form={form} />
    </FormSheet>
  );
}
