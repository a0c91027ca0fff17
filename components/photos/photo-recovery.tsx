import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/contexts/services';
import { getJobLog, type JobLog } from '@/domain/log/job-log';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { recoverCapturedPhoto } from '@/services/photo-capture';
import type { NewPhoto } from '@/services/photos';

import { NewPhotoSheet } from './new-photo-sheet';

/** At launch, offers to save a photo that was taken while Android had killed the app. */
export function PhotoRecovery(): ReactNode {
  const services = useServices();
  const showFailure = useFailureToast();
  const [recovered, setRecovered] = useState<{ photo: NewPhoto; log: JobLog } | null>(null);

  useEffect(() => {
    async function recoverPhoto(): Promise<void> {
      const photo = await recoverCapturedPhoto(services);
      if (photo) setRecovered({ photo, log: getJobLog(await services.jobStore.loadJob(photo.jobId)) });
    }
    recoverPhoto().catch((error: unknown) => showFailure('Photo not recovered', error));
  }, [services, showFailure]);

  if (!recovered) return null;
  return (
    <NewPhotoSheet
      log={recovered.log}
      destination={recovered.photo}
      recoveredPhoto={recovered.photo}
      onClose={() => setRecovered(null)}
    />
  );
}
