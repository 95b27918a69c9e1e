import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { ConnectProviderState } from '../../../components/ai/ConnectProviderState';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ProGate } from '../../../components/pro/ProGate';
import { Screen } from '../../../components/Screen';
import { isProfileEmpty } from '../../../core/entities/Profile';
import { useAiProvider } from '../../../hooks/useAiProviders';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useObservable } from '../../../hooks/useObservable';
import { useRuntime } from '../../../hooks/useRuntime';
import { useFillMessages } from '../useFillMessages';
import { AiMatchRequest } from './AiMatchRequest';
import type { AiMatchProps } from './AiMatchSteps';

/** Takes the editor's position in its route, so that both work on the same unsaved values. */
export function AiMatchScreen(props: AiMatchProps): ReactElement {
  const t = useFillMessages();
  // Back returns to the editor instead of leaving the route.
  useLeaveGuard(true, async () => {
    props.onClose();
    return false;
  });
  return (
    <ProGate toolId="aiMatch">
      <Screen>
        <Header title={t('aiMatch')} />
        <AiMatchContent {...props} />
      </Screen>
    </ProGate>
  );
}

function AiMatchContent(props: AiMatchProps): ReactElement {
  const t = useFillMessages();
  const provider = useAiProvider();
  const profile = useObservable(useRuntime().storage.profile.value);
  if (!provider) {
    return <ConnectProviderState />;
  }
  if (isProfileEmpty(profile)) {
    return (
      <EmptyState
        icon={UserRound}
        title={t('emptyProfileTitle')}
        message={t('emptyProfileMessage')}
      >
        <Button label={t('editProfile')} onPress={() => router.navigate('/settings/profile')} />
      </EmptyState>
    );
  }
  return <AiMatchRequest {...props} provider={provider} />;
}
