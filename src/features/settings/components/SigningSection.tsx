import { router } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { useSettingsMessages } from '../useSettingsMessages';

export function SigningSection(): ReactElement {
  const t = useSettingsMessages();
  return (
    <GroupedCard caption={t('signing')}>
      <Row
        icon={Signature}
        label={t('signatures')}
        onPress={() => router.navigate('/settings/signatures')}
      />
      <Row
        icon={UserRound}
        label={t('profile')}
        onPress={() => router.navigate('/settings/profile')}
      />
      <Row icon={Type} label={t('fonts')} onPress={() => router.navigate('/tools/fonts')} />
    </GroupedCard>
  );
}
