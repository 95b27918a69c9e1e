import { router } from 'expo-router';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import type { Document } from '../../../core/entities/Document';
import { useFillMessages } from '../useFillMessages';

interface NoFieldsScreenProps {
  document: Document;
  /** The page on which the Text tool opens. */
  pageIndex: number;
  isDynamicXfa: boolean;
}

export function NoFieldsScreen({
  document,
  pageIndex,
  isDynamicXfa,
}: NoFieldsScreenProps): ReactElement {
  const t = useFillMessages();
  return (
    <Screen>
      <Header title={document.title} />
      {isDynamicXfa ? (
        <EmptyState icon={MonitorX} title={t('dynamicXfaTitle')} message={t('dynamicXfaMessage')} />
      ) : (
        <EmptyState
          icon={TextCursorInput}
          title={t('noFieldsTitle')}
          message={t('noFieldsMessage')}
        >
          <Button
            label={t('openTextTool')}
            onPress={() =>
              router.replace(`/documents/${document.id}/annotate?tool=text&page=${pageIndex + 1}`)
            }
          />
        </EmptyState>
      )}
    </Screen>
  );
}
