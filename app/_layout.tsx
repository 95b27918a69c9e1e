import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '../src/components/QueryView';
import { Screen } from '../src/components/Screen';
import { AppProviders } from '../src/providers/AppProviders';

// A screen that a deep link opens gets the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ErrorState error={error} onRetry={() => void retry()} />
    </Screen>
  );
}
