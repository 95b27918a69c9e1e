import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { useAiMessages } from './useAiMessages';

/** What an AI feature shows while no provider is set up. */
export function ConnectProviderState(): ReactElement {
  const t = useAiMessages();
  return (
    <EmptyState icon={Sparkles} title={t('connectTitle')} message={t('connectMessage')}>
      <Button label={t('providers')} onPress={() => router.push('/ai-providers')} />
    </EmptyState>
  );
}
