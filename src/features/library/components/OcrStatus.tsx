import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import type { Document } from '../../../core/entities/Document';
import { useAction } from '../../../hooks/useAction';
import { useOcrProgress } from '../../../hooks/useOcrProgress';
import { defineMessages } from '../../../i18n/defineMessages';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';

const useMessages = defineMessages('ocrStatus', {
  en: {
    failed: 'Text not recognized',
    failures_one:
      'The text of {{count}} document wasn’t recognized. It opens, but search finds only its title.',
    failures_other:
      'The text of {{count}} documents wasn’t recognized. They open, but search finds only their titles.',
    running: 'Recognizing text…',
    waiting: 'Waiting to recognize text',
  },
  es: {
    failed: 'Texto sin reconocer',
    failures_one:
      'No se reconoció el texto de {{count}} documento. Se abre, pero la búsqueda solo encuentra su título.',
    failures_other:
      'No se reconoció el texto de {{count}} documentos. Se abren, pero la búsqueda solo encuentra sus títulos.',
    running: 'Reconociendo el texto…',
    waiting: 'En espera para reconocer el texto',
  },
});

export function OcrStatus({ document }: { document: Document }): ReactElement | null {
  const t = useMessages();
  const fraction = useOcrProgress(document.id);
  if (document.ocrStatus === 'failed') {
    return (
      <AppText variant="caption" color="warning">
        {t('failed')}
      </AppText>
    );
  }
  if (document.ocrStatus !== 'pending') {
    return null;
  }
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="accent">
        {t(fraction === undefined ? 'waiting' : 'running')}
      </AppText>
      {fraction !== undefined && <ProgressBar label={t('running')} fraction={fraction} />}
    </View>
  );
}

/** Retry is here and not on the tiles, where a screen reader could not reach a nested button. */
export function OcrFailureNotice({ documents }: { documents: Document[] }): ReactElement | null {
  const t = useMessages();
  const common = useCommonMessages();
  const failedDocuments = documents.filter(({ ocrStatus }) => ocrStatus === 'failed');
  const retryOcr = useAction(async ({ storage }) => {
    for (const { id } of failedDocuments) {
      await storage.documents.updateDocument(id, { ocrStatus: 'pending' });
    }
  });
  if (failedDocuments.length === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice tone="warning" message={t('failures', { count: failedDocuments.length })}>
        <Button variant="outlined" label={common('retry')} onPress={retryOcr.mutate} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
  notice: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
