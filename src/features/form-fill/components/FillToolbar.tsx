import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';

import { Toolbar, ToolbarButton } from '../../../components/Toolbar';
import { useIsPro } from '../../../hooks/useIsPro';
import { useFillMessages } from '../useFillMessages';

interface FillToolbarProps {
  accessory: ReactNode;
  onAutofill: () => void;
  onAiMatch: () => void;
}

export function FillToolbar({ accessory, onAutofill, onAiMatch }: FillToolbarProps): ReactElement {
  const t = useFillMessages();
  const isPro = useIsPro();
  return (
    <Toolbar accessory={accessory}>
      <ToolbarButton icon={Zap} color="accent" label={t('autofill')} onPress={onAutofill} />
      <ToolbarButton icon={isPro ? WandSparkles : Lock} label={t('aiMatch')} onPress={onAiMatch} />
      <ToolbarButton
        icon={UserRound}
        label={t('profile')}
        onPress={() => router.navigate('/settings/profile')}
      />
    </Toolbar>
  );
}
