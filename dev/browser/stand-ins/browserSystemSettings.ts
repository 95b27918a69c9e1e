import { getLocales } from 'expo-localization';

import type { SystemSettings } from '../../../src/core/ports/SystemSettings';

export const browserSystemSettings: SystemSettings = {
  getLocale: () => getLocales()[0],
  openAppSettings: async () =>
    alert('A phone opens its Settings here. In the preview, use the site settings of the browser.'),
};
