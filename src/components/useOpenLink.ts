import * as Linking from 'expo-linking';

import { useAction } from '../hooks/useAction';
import { defineMessages } from '../i18n/defineMessages';
import { useCommonMessages } from '../i18n/useCommonMessages';
import { useDialogs } from './sheets/useDialogs';
import { showToast } from './Toasts';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto|tel):/i;

const useMessages = defineMessages('links', {
  en: {
    openLink: 'Open this link?',
    unsupportedLink: 'Ownleaf opens only web, email and phone links.',
  },
  es: {
    openLink: '¿Abrir este enlace?',
    unsupportedLink: 'Ownleaf solo abre enlaces web, de correo y de teléfono.',
  },
});

/** Opens a link from a document's content after showing the user where it leads. */
export function useOpenLink(): (url: string) => void {
  const t = useMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  return useAction(async (_runtime, url: string) => {
    if (!ALLOWED_SCHEME_PATTERN.test(url)) {
      showToast(t('unsupportedLink'), 'info');
    } else if (
      await dialogs.confirm({
        title: t('openLink'),
        description: url,
        confirmLabel: common('open'),
      })
    ) {
      await Linking.openURL(url);
    }
  }).mutate;
}
