import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';

import { DocumentRow } from '../../../components/documents/DocumentRow';
import { playImpactHaptic } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { openDocument } from '../../../components/navigation';
import type { Document } from '../../../core/entities/Document';
import { useLibraryMessages } from '../useLibraryMessages';
import { DocumentStatus } from './DocumentStatus';
import { DocumentTile } from './DocumentTile';

interface LibraryItemProps {
  document: Document;
  /** Undefined for a row. */
  tileWidth: number | undefined;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (documentId: string) => void;
  onShowMenu: (document: Document) => void;
}

/** A tile or a row. With stable handlers, a change to another document does not render it. */
export const DocumentItem = memo(function DocumentItem({
  document,
  tileWidth,
  isSelected,
  onToggle,
  onShowMenu,
}: LibraryItemProps): ReactElement {
  const t = useLibraryMessages();
  const isSelecting = isSelected !== undefined;
  const itemProps = {
    document,
    isSelected,
    onPress: () => (isSelecting ? onToggle(document.id) : openDocument(document.id)),
    onLongPress: () => {
      playImpactHaptic();
      onToggle(document.id);
    },
    trailing: !isSelecting && (
      <IconButton
        variant="plain"
        icon={EllipsisVertical}
        label={t('documentMenu', { title: document.title })}
        onPress={() => onShowMenu(document)}
      />
    ),
    children: <DocumentStatus document={document} />,
  };
  return tileWidth === undefined ? (
    <DocumentRow {...itemProps} />
  ) : (
    <DocumentTile {...itemProps} width={tileWidth} />
  );
});
