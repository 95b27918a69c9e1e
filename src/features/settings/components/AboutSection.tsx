import Constants from 'expo-constants';
import { router } from 'expo-router';
import Leaf from 'lucide-react-native/icons/leaf';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { Row } from '../../../components/Row';
import { useAboutMessages } from '../../../i18n/useAboutMessages';

export function AboutSection(): ReactElement {
  const t = useAboutMessages();
  return (
    <GroupedCard caption={t('caption')} footnote={t('tagline')}>
      <Row
        icon={ShieldCheck}
        label={t('privacyPolicy')}
        onPress={() => router.navigate('/settings/privacy')}
      />
      <Row
        icon={ScrollText}
        label={t('notices')}
        onPress={() => router.navigate('/settings/notices')}
      />
      <Row icon={Leaf} label={t('version')} value={Constants.expoConfig?.version} />
    </GroupedCard>
  );
}
