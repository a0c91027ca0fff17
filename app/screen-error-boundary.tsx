import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { LoadFailure } from '@/components/shared/load-failure';
import { Screen } from '@/components/shared/screen';
import { describeError } from '@/services/errors';

/** Confines a render error to its screen, and offers a way back. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}

function ScreenFailure({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Dryline" onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      <LoadFailure
        title="This screen can’t be shown"
        message={`Your saved records are unchanged. ${describeError(error)}`}
        onRetry={() => resetErrorBoundary()}
      />
    </Screen>
  );
}
