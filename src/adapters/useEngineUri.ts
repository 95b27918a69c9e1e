import { useEffect, useState } from 'react';

import { loadEngineUri } from './bundledAssets';

/** Returns the URI of the engine's page once it is available. */
export function useEngineUri(onError: () => void): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    loadEngineUri().then(setUri, onError);
  }, [onError]);
  return uri;
}
