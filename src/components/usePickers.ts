import { AppState } from 'react-native';

import { hasErrorCode } from '../core/AppError';
import type { FilePicker } from '../core/ports/FilePicker';
import type { LocalFile } from '../core/ports/FileStore';
import type { PhotoPicker } from '../core/ports/PhotoPicker';
import { useRuntime } from '../hooks/useRuntime';
import { defineMessages } from '../i18n/defineMessages';
import { useCommonMessages } from '../i18n/useCommonMessages';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { useDialogs } from './sheets/useDialogs';

const useMessages = defineMessages('pickers', {
  en: { filesDenied: 'Allow access to Files', photosDenied: 'Allow access to Photos' },
  es: { filesDenied: 'Permite el acceso a Archivos', photosDenied: 'Permite el acceso a Fotos' },
});

/** The system's pickers. A denial is explained, and tried again on return from Settings. */
export function usePickers(): FilePicker & PhotoPicker {
  const t = useMessages();
  const common = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  const dialogs = useDialogs();
  const { filePicker, photoPicker, systemSettings } = useRuntime().services;

  async function pickWithAccess(openPicker: () => Promise<LocalFile[]>): Promise<LocalFile[]> {
    try {
      return await openPicker();
    } catch (error) {
      if (!hasErrorCode(error, 'filesDenied', 'photosDenied')) {
        throw error;
      }
      const opensSettings = await dialogs.confirm({
        title: t(error.code === 'filesDenied' ? 'filesDenied' : 'photosDenied'),
        description: getErrorMessage(error),
        confirmLabel: common('openSettings'),
      });
      if (!opensSettings) {
        return [];
      }
      await Promise.all([waitForReturnToApp(), systemSettings.openAppSettings()]);
      return pickWithAccess(openPicker);
    }
  }

  return {
    pickFiles: (options) => pickWithAccess(() => filePicker.pickFiles(options)),
    pickPhotos: (options) => pickWithAccess(() => photoPicker.pickPhotos(options)),
  };
}

function waitForReturnToApp(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}
