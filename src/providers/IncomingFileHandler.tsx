import { router } from 'expo-router';
import { useEffect } from 'react';

import { useShowImportFailures } from '../components/documents/useShowImportFailures';
import { openDocument } from '../components/navigation';
import { showToast } from '../components/Toasts';
import type { IncomingFile } from '../core/ports/IncomingFileSource';
import { useAction } from '../hooks/useAction';
import { useRuntime } from '../hooks/useRuntime';
import { defineMessages } from '../i18n/defineMessages';
import { receiveFiles } from '../use-cases/documents/receiveFiles';

const useMessages = defineMessages('incomingFiles', {
  en: { added: '{{count}} documents are now in your Library', opening: 'Opening…' },
  es: { added: '{{count}} documentos ya están en tu biblioteca', opening: 'Abriendo…' },
});

/** Opens the files that other apps hand over. Screens are pushed, so an open editor keeps its work. */
export function IncomingFileHandler(): null {
  const t = useMessages();
  const showFailures = useShowImportFailures();
  const { incomingFileSource } = useRuntime().services;

  const { mutateAsync: openFiles } = useAction(async (runtime, files: IncomingFile[]) => {
    if (files.length === 0) {
      return;
    }
    showToast(t('opening'), 'info');
    const { documents, images, officeFiles, failures } = await receiveFiles(runtime, files);
    if (documents.length === 1) {
      openDocument(documents[0].id);
    } else if (documents.length > 1) {
      showToast(t('added', { count: documents.length }));
    }
    if (images.length > 0) {
      router.push({ pathname: '/tools/image-to-pdf', params: { photos: JSON.stringify(images) } });
    }
    // The first file ends on top of the stack.
    for (const file of officeFiles.reverse()) {
      router.push({ pathname: '/tools/office-to-pdf', params: { ...file } });
    }
    showFailures(failures);
  });

  useEffect(() => incomingFileSource.subscribe(openFiles), [incomingFileSource, openFiles]);
  return null;
}
