import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useAiMessages } from '../../../components/ai/useAiMessages';
import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { useAiProvider } from '../../../hooks/useAiProviders';
import { useSettingsMessages } from '../useSettingsMessages';

export function AiSection(): ReactElement {
  const t = useSettingsMessages();
  const ai = useAiMessages();
  const defaultProvider = useAiProvider();
  return (
    <GroupedCard caption={t('ai')}>
      <Row
        icon={Sparkles}
        label={ai('providers')}
        value={defaultProvider?.label ?? t('noProvider')}
        onPress={() => router.navigate('/ai-providers')}
      />
    </GroupedCard>
  );
}
