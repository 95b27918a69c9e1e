import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { SystemSettings } from '../core/ports/SystemSettings';

export const nativeSystemSettings: SystemSettings = {
  getLocale: () => getLocales()[0],
  openAppSettings: () => Linking.openSettings(),
};
