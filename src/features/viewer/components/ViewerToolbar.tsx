import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement, ReactNode } from 'react';

import { useShareDocuments } from '../../../components/documents/useShareDocuments';
import { openEditor } from '../../../components/navigation';
import { Toolbar, ToolbarButton } from '../../../components/Toolbar';
import type { Document } from '../../../core/entities/Document';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { usePrintAction } from '../data/usePrintAction';
import { useViewerMessages } from '../useViewerMessages';
import { AiToolbarButton } from './AiToolbarButton';

const EDITORS = [
  { name: 'annotate', icon: PenLine },
  { name: 'sign', icon: Signature },
  { name: 'fill', icon: TextCursorInput },
  { name: 'organize', icon: Grid2x2 },
] as const;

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
  const { isInToolbar, ...printAction } = usePrintAction(document);
  return (
    <Toolbar accessory={accessory}>
      {EDITORS.map(({ name, icon }) => (
        <ToolbarButton
          key={name}
          icon={icon}
          label={t(name)}
          onPress={() => openEditor(name, document.id, pageIndex)}
        />
      ))}
      <AiToolbarButton document={document} />
      <ToolbarButton
        icon={Share}
        label={common('share')}
        isDisabled={share.isPending}
        onPress={() => share.mutate([document])}
      />
      {isInToolbar && <ToolbarButton {...printAction} />}
    </Toolbar>
  );
}
