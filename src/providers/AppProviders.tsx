import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PasswordPrompt } from '../components/documents/PasswordPrompt';
import { SheetProvider } from '../components/sheets/SheetProvider';
import { ToastHost } from '../components/Toasts';
import { AppearanceProvider } from './AppearanceProvider';
import { BackgroundWork } from './BackgroundWork';
import { EntitlementWatcher } from './EntitlementWatcher';
import { IncomingFileHandler } from './IncomingFileHandler';
import { InterruptionGuard } from './InterruptionGuard';
import { RuntimeProvider } from './RuntimeProvider';
import { ScanShortcutHandler } from './ScanShortcutHandler';

function createQueryClient(): QueryClient {
  // Queries read the device, so they neither wait for a network nor succeed on a retry. Their
  // keys name immutable revisions, so they never go stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <RuntimeProvider>
          {(areFontsLoaded || fontError) && (
            <AppearanceProvider>
              <SheetProvider>
                {children}
                <PasswordPrompt />
                <IncomingFileHandler />
                <ScanShortcutHandler />
              </SheetProvider>
              <ToastHost />
              <BackgroundWork />
              <EntitlementWatcher />
              <InterruptionGuard />
            </AppearanceProvider>
          )}
        </RuntimeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
