/** Opens the database and loads the fonts behind the splash screen, then shows the app or why it cannot start. */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { PhotoRecovery } from '@/components/photos/photo-recovery';
import { KeyboardBar } from '@/components/shared/keyboard-bar';
import { LoadFailure } from '@/components/shared/load-failure';
import { Screen } from '@/components/shared/screen';
import { ToastHost } from '@/components/shared/toast-host';
import { AppearanceProvider } from '@/contexts/appearance';
import { ServicesContext, useAdapters } from '@/contexts/services';
import { openServices, type Services } from '@/services/container';
import { describeError } from '@/services/errors';

import { Navigation } from './navigation';

void SplashScreen.preventAutoHideAsync();

type LaunchState =
  { status: 'opening' } | { status: 'ready'; services: Services } | { status: 'failed'; error: unknown };

export function Launcher(): ReactNode {
  const adapters = useAdapters();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const [launch, setLaunch] = useState<LaunchState>({ status: 'opening' });
  const isOpening = launch.status === 'opening';
  const isWaiting = isOpening || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isOpening) return;
    openServices(adapters).then(
      (services) => setLaunch({ status: 'ready', services }),
      (error: unknown) => setLaunch({ status: 'failed', error }),
    );
  }, [adapters, isOpening]);

  useEffect(() => {
    if (fontError) console.error('Inter failed to load; using the system font', fontError);
    if (!isWaiting) SplashScreen.hide();
  }, [isWaiting, fontError]);

  if (isWaiting) return null;
  if (launch.status === 'ready') return <RunningApp services={launch.services} />;
  return (
    <AppearanceProvider appearance="system">
      <Screen title="Dryline">
        <LoadFailure
          title="Your records can’t be opened"
          message={`Nothing has been deleted or changed. ${describeError(launch.error)}`}
          onRetry={() => setLaunch({ status: 'opening' })}
        />
      </Screen>
    </AppearanceProvider>
  );
}

function RunningApp({ services }: { services: Services }): ReactNode {
  const appearance = useStore(services.settingsStore.state, (settings) => settings.appearance);
  return (
    <ServicesContext value={services}>
      <AppearanceProvider appearance={appearance}>
        <Navigation />
        <PhotoRecovery />
        <KeyboardBar />
        <ToastHost />
      </AppearanceProvider>
    </ServicesContext>
  );
}
