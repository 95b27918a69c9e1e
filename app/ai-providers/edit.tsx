import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProviderFormScreen } from '../../src/features/ai-providers/ProviderFormScreen';

export default function ProviderFormRoute(): ReactElement {
  const { providerId, kind } = useLocalSearchParams<{ providerId?: string; kind?: string }>();
  return <ProviderFormScreen providerId={providerId} kindName={kind} />;
}
