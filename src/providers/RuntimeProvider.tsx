import { useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';

import { ErrorState } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useObservable } from '../hooks/useObservable';
import { RuntimeContext, useRuntime } from '../hooks/useRuntime';
import { startRuntime } from '../use-cases/startRuntime';
import { ServicesContext } from './ServicesContext';

/** Opens the storage behind the splash screen, then provides the runtime and hosts the engine. */
export function RuntimeProvider({ children }: { children: ReactNode }): ReactElement {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('RuntimeProvider requires a ServicesContext provider');
  }
  const {
    data: runtime,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['runtime'],
    queryFn: () => startRuntime(services),
    // Invalidating other queries must never start a second runtime.
    staleTime: 'static',
    structuralSharing: false,
  });
  useEffect(() => {
    if (!isPending) {
      SplashScreen.hide();
    }
  }, [isPending]);

  if (!runtime) {
    return <Screen>{error && <ErrorState error={error} onRetry={() => void refetch()} />}</Screen>;
  }
  return (
    <RuntimeContext value={runtime}>
      <EngineMount />
      {children}
    </RuntimeContext>
  );
}

function EngineMount(): ReactElement | null {
  const { engine, services } = useRuntime();
  const mount = useObservable(engine.connection.hostMount);
  return mount && <services.EngineHost key={mount.hostId} {...mount} />;
}
