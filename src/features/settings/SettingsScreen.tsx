import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabScreen } from '../../components/Screen';
import { SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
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
  const { isTablet } = useWindowClass();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <TabScreen title={t('title')} isWide>
      <View style={[styles.stack, isTablet && styles.columns]}>
        <View style={columnStyle}>
          <ProSection />
          <AppearanceSection />
          <ScanningSection />
          <SigningSection />
        </View>
        <View style={columnStyle}>
          <AiSection />
          <StorageSection />
          <AboutSection />
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
