import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from './core/ports/Services';
import { ServicesContext } from './providers/ServicesContext';
import { routeContext } from './routeContext';

/** Starts the app on the given services. Every entry point ends with this call. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  ));
}
