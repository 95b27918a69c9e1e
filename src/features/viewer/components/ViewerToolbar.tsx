import { router } from 'expo-router';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import PenLine from 'lucide-react-native/icons/pen-line';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement, ReactNode } from 'react';

import { useShareDocuments } from '../../../components/documents/useShareDocuments';
import { Toolbar, ToolbarButton } from '../../../components/Toolbar';
import type { Document } from '../../../core/entities/Document';
import { useAction } from '../../../hooks/useAction';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { printDocument } from '../../../use-cases/sharing/printDocument';
import { useViewerMessages } from '../useViewerMessages';
import { AiToolbarButton } from './AiToolbarButton';

interface ViewerToolbarProps {
  document: Document;
  /** The page on which an editor opens. */
  pageIndex: number;
  accessory: ReactNode;
}

export function ViewerToolbar({
  document,
  pageIndex,
  accessory,
}: ViewerToolbarProps): ReactElement {
  const t = useViewerMessages();
  const common = useCommonMessages();
  const share = useShareDocuments();
  const print = useAction(printDocument);
  return (
    <Toolbar accessory={accessory}>
      <ToolbarButton
        icon={PenLine}
        label={t('annotate')}
        onPress={() => router.push(`/documents/${document.id}/annotate?page=${pageIndex + 1}`)}
      />
      <ToolbarButton
        icon={Signature}
        label={t('sign')}
        onPress={() => router.push(`/documents/${document.id}/sign?page=${pageIndex + 1}`)}
      />
      <ToolbarButton
        icon={TextCursorInput}
        label={t('fill')}
        onPress={() => router.push(`/documents/${document.id}/fill?page=${pageIndex + 1}`)}
      />
      <ToolbarButton
        icon={Grid2x2}
        label={t('organize')}
        onPress={() => router.push(`/documents/${document.id}/organize?page=${pageIndex + 1}`)}
      />
      <AiToolbarButton document={document} />
      <ToolbarButton
        icon={Share}
        label={common('share')}
        isDisabled={share.isPending}
        onPress={() => share.mutate([document])}
      />
      <ToolbarButton
        icon={Printer}
        label={t('print')}
        isDisabled={print.isPending}
        onPress={() => print.mutate(document)}
      />
    </Toolbar>
  );
}
