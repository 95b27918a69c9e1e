import { defineMessages } from './defineMessages';

export const useAboutMessages = defineMessages('about', {
  en: {
    caption: 'About',
    notices: 'Open-source notices',
    otherPackages: 'and {{count}} more with this licence',
    privacyPolicy: 'Privacy policy',
    tagline: 'Ownleaf: your PDFs, on your phone and nowhere else.',
    version: 'Version',
  },
  es: {
    caption: 'Información',
    notices: 'Avisos de código abierto',
    otherPackages: 'y {{count}} más con esta licencia',
    privacyPolicy: 'Política de privacidad',
    tagline: 'Ownleaf: tus PDF, en tu teléfono y en ningún otro sitio.',
    version: 'Versión',
  },
});
