import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '../src/components/QueryView';
import { Screen } from '../src/components/Screen';
import { AppProviders } from '../src/providers/AppProviders';

// A screen that a deep link opens gets the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

// From iOS 26 a swipe anywhere goes back by default, which takes drags from sliders and images.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={SCREEN_OPTIONS} />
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
