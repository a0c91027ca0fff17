import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/services';
import { createVisitEditors, type VisitEditors } from '@/services/autosave/visit-editors';
import type { Job } from '@/types/records';

import { useFailureToast } from './use-failure-toast';

/** The visit screen's editors, flushed when the screen loses focus and when the app changes state. */
export function useVisitEditors(job: Job): VisitEditors {
  const services = useServices();
  const showFailure = useFailureToast();
  const [editors] = useState(() =>
    createVisitEditors(services, job, (error) => showFailure('Couldn’t save', error)),
  );
  const flushRows = useCallback(() => void editors.autosaver.flushRows(), [editors]);

  useFocusEffect(useCallback(() => flushRows, [flushRows]));
  useEffect(() => {
    // Returning to the foreground flushes too, which retries failed writes after the user has freed space.
    const subscription = AppState.addEventListener('change', flushRows);
    return () => subscription.remove();
  }, [flushRows]);

  return editors;
}
