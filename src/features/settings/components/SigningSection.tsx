import { router } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { defineMessages } from '../../../i18n/defineMessages';

const useMessages = defineMessages('signingSettings', {
  en: {
    caption: 'Signing and forms',
    fonts: 'Fonts',
    profile: 'Profile',
    signatures: 'Signatures',
  },
  es: {
    caption: 'Firmas y formularios',
    fonts: 'Fuentes',
    profile: 'Perfil',
    signatures: 'Firmas',
  },
});

export function SigningSection(): ReactElement {
  const t = useMessages();
  return (
    <GroupedCard caption={t('caption')}>
      <Row
        icon={Signature}
        label={t('signatures')}
        onPress={() => router.push('/settings/signatures')}
      />
      <Row icon={UserRound} label={t('profile')} onPress={() => router.push('/settings/profile')} />
      <Row icon={Type} label={t('fonts')} onPress={() => router.push('/tools/fonts')} />
    </GroupedCard>
  );
}
