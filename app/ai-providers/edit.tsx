import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProviderFormScreen } from '../../src/features/ai-providers/ProviderFormScreen';

export default function ProviderFormRoute(): ReactElement {
  const { providerId, kind, from } = useLocalSearchParams<{
    providerId?: string;
    kind?: string;
    from?: 'feature';
  }>();
  return (
    <ProviderFormScreen
      providerId={providerId}
      kindName={kind}
      returnsToFeature={from === 'feature'}
    />
  );
}
