import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import type { Document } from '../../../core/entities/Document';
import { useAction } from '../../../hooks/useAction';
import { useOcrProgress } from '../../../hooks/useOcrProgress';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { useLibraryMessages } from '../useLibraryMessages';

export function OcrStatus({ document }: { document: Document }): ReactElement | null {
  const t = useLibraryMessages();
  const fraction = useOcrProgress(document.id);
  if (document.ocrStatus === 'failed') {
    return (
      <AppText variant="caption" color="warning">
        {t('ocrFailed')}
      </AppText>
    );
  }
  if (document.ocrStatus !== 'pending') {
    return null;
  }
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="accent">
        {t(fraction === undefined ? 'ocrWaiting' : 'ocrRunning')}
      </AppText>
      {fraction !== undefined && <ProgressBar label={t('ocrRunning')} fraction={fraction} />}
    </View>
  );
}

/** Retry is here and not on the tiles, where a screen reader could not reach a nested button. */
export function OcrFailureNotice({ documents }: { documents: Document[] }): ReactElement | null {
  const t = useLibraryMessages();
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
      <Notice tone="warning" message={t('ocrFailures', { count: failedDocuments.length })}>
        <Button variant="outlined" label={common('retry')} onPress={retryOcr.mutate} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
  notice: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
