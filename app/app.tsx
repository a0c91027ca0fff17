import './global.css';

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from '@/contexts/services';
import type { PlatformAdapters } from '@/services/ports/platform';

import { Launcher } from './launcher';

export function App({ adapters }: { adapters: PlatformAdapters }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            {/* The header is dark in both appearances. */}
            <StatusBar style="light" />
            <Launcher />
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
