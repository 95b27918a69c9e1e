import type { ReactElement } from 'react';

import { TabScreen } from '../../components/Screen';
import { defineMessages } from '../../i18n/defineMessages';
import { AboutSection } from './components/AboutSection';
import { AiSection } from './components/AiSection';
import { AppearanceSection } from './components/AppearanceSection';
import { ProSection } from './components/ProSection';
import { ScanningSection } from './components/ScanningSection';
import { SigningSection } from './components/SigningSection';
import { StorageSection } from './components/StorageSection';

const useMessages = defineMessages('settings', {
  en: { title: 'Settings' },
  es: { title: 'Ajustes' },
});

export function SettingsScreen(): ReactElement {
  const t = useMessages();
  return (
    <TabScreen title={t('title')}>
      <ProSection />
      <AppearanceSection />
      <ScanningSection />
      <SigningSection />
      <AiSection />
      <StorageSection />
      <AboutSection />
    </TabScreen>
  );
}
