import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import type { SystemSettings } from '../core/ports/SystemSettings';

export const nativeSystemSettings: SystemSettings = {
  getLocale: () => getLocales()[0],
  setAppTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openAppSettings: () => Linking.openSettings(),
};
