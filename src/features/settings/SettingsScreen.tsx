import type { ReactElement } from 'react';

import { TabScreen } from '../../components/Screen';
import { AboutSection } from './components/AboutSection';
import { AiSection } from './components/AiSection';
import { AppearanceSection } from './components/AppearanceSection';
import { ProSection } from './components/ProSection';
import { ScanningSection } from './components/ScanningSection';
import { SigningSection } from './components/SigningSection';
import { StorageSection } from './components/StorageSection';
import { useSettingsMessages } from './useSettingsMessages';

export function SettingsScreen(): ReactElement {
  const t = useSettingsMessages();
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
