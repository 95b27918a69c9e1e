import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { useAiMessages } from './useAiMessages';

/** What an AI feature shows while no provider is set up. */
export function ConnectProviderState(): ReactElement {
  const t = useAiMessages();
  const openProviders = (): void =>
    router.navigate({ pathname: '/ai-providers', params: { from: 'feature' } });
  return (
    <EmptyState icon={Sparkles} title={t('connectTitle')} message={t('connectMessage')}>
      <Button label={t('providers')} onPress={openProviders} />
    </EmptyState>
  );
}

export function ConnectProviderScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen>
      <Header title={title} />
      <ConnectProviderState />
    </Screen>
  );
}
