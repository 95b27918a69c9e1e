import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { defineMessages } from '../i18n/defineMessages';
import { startBackgroundWork } from '../use-cases/startRuntime';

const useMessages = defineMessages('recovery', {
  en: { recoveredTitle: 'Recovered document' },
  es: { recoveredTitle: 'Documento recuperado' },
});

/** Starts indexing and file recovery once the first screen has rendered. */
export function BackgroundWork(): null {
  const t = useMessages();
  const runtime = useRuntime();
  const startWork = useEffectEvent(() => void startBackgroundWork(runtime, t('recoveredTitle')));
  useEffect(() => {
    const timer = setTimeout(() => startWork());
    return () => clearTimeout(timer);
  }, []);
  return null;
}
