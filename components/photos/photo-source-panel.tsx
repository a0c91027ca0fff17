import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/shared/button';
import { Notice } from '@/components/shared/notice';
import { SheetPanel } from '@/components/shared/sheet-panel';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { capturePhoto, type PhotoDestination, saveCaptureDestination } from '@/services/photo-capture';
import type { NewPhoto } from '@/services/photos';
import type { PhotoSource } from '@/services/ports/platform';

const DENIAL_MESSAGES: Record<PhotoSource, string> = {
  camera:
    'Dryline doesn’t have permission to use the camera. Allow it in Settings, or choose a photo from the library.',
  library:
    'Dryline doesn’t have permission to open your photos. Allow it in Settings, or take a photo with the camera.',
};

interface PhotoSourcePanelProps {
  destination: PhotoDestination;
  onPicked: (photo: NewPhoto) => void;
  onCancel: () => void;
}

export function PhotoSourcePanel({ destination, onPicked, onCancel }: PhotoSourcePanelProps): ReactNode {
  const services = useServices();
  const showFailure = useFailureToast();
  const { runAction, failureMessage } = useAction('No photo was added');
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const denialMessage = deniedSource && DENIAL_MESSAGES[deniedSource];
  useAnnouncement(denialMessage);

  useEffect(() => {
    services.photoPicker.isCameraDenied().then(
      (isDenied) => setDeniedSource(isDenied ? 'camera' : null),
      (error: unknown) => showFailure('Camera permission unknown', error),
    );
  }, [services, showFailure]);

  function pickFrom(source: PhotoSource): void {
    runAction(async () => {
      // Only recovery needs the destination, so a failure here must not cost the user the picture.
      await saveCaptureDestination(services, destination).catch((error: unknown) =>
        showFailure('This photo may not save', error),
      );
      const result = await capturePhoto(services, source, destination);
      if (result.status === 'picked') onPicked(result.photo);
      else setDeniedSource(result.status === 'denied' ? source : null);
    });
  }

  return (
    <SheetPanel
      title="Add a photo"
      failureMessage={failureMessage}
      actions={<Button label="Cancel" variant="plain" onPress={onCancel} className="grow" />}
    >
      <Notice message={denialMessage} tone="aboveGoal" />
      {deniedSource && (
        <Button
          label="Open Settings"
          icon={Settings}
          onPress={() => runAction(() => services.photoPicker.openSystemSettings())}
        />
      )}
      <Button
        label="Take photo"
        icon={Camera}
        variant={deniedSource ? 'secondary' : 'primary'}
        onPress={() => pickFrom('camera')}
      />
      <Button
        label="Choose from library"
        icon={Images}
        variant="secondary"
        onPress={() => pickFrom('library')}
      />
    </SheetPanel>
  );
}
