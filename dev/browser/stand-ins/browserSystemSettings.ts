import { noop } from 'es-toolkit';
import { getLocales } from 'expo-localization';

import type { SystemSettings } from '../../../src/core/ports/SystemSettings';

export const browserSystemSettings: SystemSettings = {
  getLocale: () => getLocales()[0],
  // A page cannot theme the browser's pickers.
  setAppTheme: noop,
  openAppSettings: async () =>
    alert('A phone opens its Settings here. In the preview, use the site settings of the browser.'),
};
