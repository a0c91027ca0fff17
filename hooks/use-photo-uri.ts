import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services';

import { useFailureToast } from './use-failure-toast';

/** The loadable URI of a stored photo: undefined while resolving, null when its file is missing. */
export function usePhotoUri(fileUri: string): string | null | undefined {
  const { photoFiles } = useServices().repository;
  const showFailure = useFailureToast();
  const [resolved, setResolved] = useState<{ fileUri: string; uri: string | null }>();
  useEffect(() => {
    photoFiles.resolveUri(fileUri).then(
      (uri) => setResolved({ fileUri, uri }),
      (error: unknown) => showFailure('Photo can’t be shown', error),
    );
  }, [fileUri, photoFiles, showFailure]);
  return resolved?.fileUri === fileUri ? resolved.uri : undefined;
}
