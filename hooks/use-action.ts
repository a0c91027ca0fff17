import { useCallback, useRef, useState } from 'react';

import { describeError } from '@/services/errors';

import { useFailureToast } from './use-failure-toast';

interface Action {
  /** Ignores the call while an earlier one is running, so that a double tap acts once. */
  runAction: (action: () => Promise<unknown>) => void;
  isRunning: boolean;
  /** Why the last run failed, for screens and sheets that also show it inline. */
  failureMessage: string | null;
}

/** Runs a user's asynchronous action, and reports a failure as a toast titled `failureTitle`. */
export function useAction(failureTitle: string): Action {
  const showFailure = useFailureToast();
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const runAction = useCallback(
    (action: () => Promise<unknown>) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      setFailureMessage(null);
      action()
        .catch((error: unknown) => {
          setFailureMessage(describeError(error));
          showFailure(failureTitle, error);
        })
        .finally(() => {
          isRunningRef.current = false;
          setIsRunning(false);
        });
    },
    [failureTitle, showFailure],
  );

  return { runAction, isRunning, failureMessage };
}
