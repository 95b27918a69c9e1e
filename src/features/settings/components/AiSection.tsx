import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useAiMessages } from '../../../components/ai/useAiMessages';
import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { useAiProvider } from '../../../hooks/useAiProviders';
import { defineMessages } from '../../../i18n/defineMessages';

const useMessages = defineMessages('aiSettings', {
  en: { caption: 'AI', none: 'None' },
  es: { caption: 'IA', none: 'Ninguno' },
});

export function AiSection(): ReactElement {
  const t = useMessages();
  const ai = useAiMessages();
  const defaultProvider = useAiProvider();
  return (
    <GroupedCard caption={t('caption')}>
      <Row
        icon={Sparkles}
        label={ai('providers')}
        value={defaultProvider?.label ?? t('none')}
        onPress={() => router.push('/ai-providers')}
      />
    </GroupedCard>
  );
}
