import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProvidersScreen } from '../../src/features/ai-providers/ProvidersScreen';

export default function ProvidersRoute(): ReactElement {
  const { from } = useLocalSearchParams<{ from?: 'feature' }>();
  return <ProvidersScreen from={from} />;
}
