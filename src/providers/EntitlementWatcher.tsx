import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '../hooks/useRuntime';
import { refreshEntitlement } from '../use-cases/entitlement';

/** Rechecks Pro at launch, on return to the foreground and when the store reports a change. */
export function EntitlementWatcher(): null {
  const runtime = useRuntime();
  useEffect(() => {
    // A check that cannot run leaves the cached entitlement as it is.
    const checkEntitlement = (): void => void refreshEntitlement(runtime).catch(noop);
    checkEntitlement();
    const unsubscribeFromStore = runtime.services.billing.subscribe(checkEntitlement);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        checkEntitlement();
      }
    });
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [runtime]);
  return null;
}
