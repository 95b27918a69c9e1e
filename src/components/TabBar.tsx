import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Files from 'lucide-react-native/icons/files';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';

import { defineMessages } from '../i18n/defineMessages';
import { ThemeNameContext, useTheme } from '../theme/useTheme';
import { Toolbar, ToolbarButton } from './Toolbar';

const TABS = [
  { routeName: 'index', icon: Files },
  { routeName: 'scan', icon: ScanLine },
  { routeName: 'tools', icon: LayoutGrid },
  { routeName: 'settings', icon: Settings },
] as const;

const useMessages = defineMessages('tabs', {
  en: { index: 'Library', scan: 'Scan', tools: 'Tools', settings: 'Settings' },
  es: { index: 'Biblioteca', scan: 'Escanear', tools: 'Herramientas', settings: 'Ajustes' },
});

/** A tab hides the bar with the option `tabBarStyle: { display: 'none' }`. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const t = useMessages();
  const { themeName } = useTheme();
  const activeRoute = state.routes[state.index];
  return (
    <Animated.View style={descriptors[activeRoute.key].options.tabBarStyle}>
      <ThemeNameContext value={activeRoute.name === 'scan' ? 'dark' : themeName}>
        <Toolbar role="tablist">
          {TABS.map(({ routeName, icon }) => (
            <ToolbarButton
              key={routeName}
              isTab
              icon={icon}
              label={t(routeName)}
              color="textSecondary"
              isSelected={routeName === activeRoute.name}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </Toolbar>
      </ThemeNameContext>
    </Animated.View>
  );
}
