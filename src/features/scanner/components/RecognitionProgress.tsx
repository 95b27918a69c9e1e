import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Section } from '../../../components/GroupedCard';
import { openDocument } from '../../../components/navigation';
import { ProgressCard } from '../../../components/ProgressCard';
import { useDocumentsById } from '../../../hooks/useDocuments';
import { useOcrProgress } from '../../../hooks/useOcrProgress';
import { useScannerMessages } from '../useScannerMessages';

/** Shows the OCR of a saved scan, and opens the document when it ends or the user stops waiting. */
export function RecognitionProgress({ documentId }: { documentId: string }): ReactElement {
  const t = useScannerMessages();
  const fraction = useOcrProgress(documentId);
  const hasEnded = useDocumentsById([documentId]).some(({ ocrStatus }) => ocrStatus !== 'pending');
  const [isSkipped, setIsSkipped] = useState(false);
  const opensDocument = hasEnded || isSkipped;

  useEffect(() => {
    if (opensDocument) {
      // Back from the Viewer then leads to the Library and not to the finished scan.
      router.dismissTo('/');
      openDocument(documentId);
    }
  }, [opensDocument, documentId]);

  return (
    <>
      <Section footnote={t('recognizingTextNote')}>
        <ProgressCard label={t('recognizingText')} fraction={fraction ?? 0} />
      </Section>
      <Button variant="outlined" label={t('openNow')} onPress={() => setIsSkipped(true)} />
    </>
  );
}
