import { useCallback } from 'react';
import { Toast } from 'react-native-alert-notification';

import { useAdapters } from '@/contexts/services';
import { describeError } from '@/services/errors';

/** Returns a function that shows a failure as a toast and speaks it, which the toast library does not. */
export function useFailureToast(): (title: string, error: unknown) => void {
  const { screenReader } = useAdapters();
  return useCallback(
    (title, error) => {
      const reason = describeError(error);
      Toast.show({ title, textBody: reason });
      screenReader.announceMessage(`${title}. ${reason}`);
    },
    [screenReader],
  );
}
