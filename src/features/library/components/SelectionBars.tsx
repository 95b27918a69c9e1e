import CheckCheck from 'lucide-react-native/icons/check-check';
import FolderInput from 'lucide-react-native/icons/folder-input';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Merge from 'lucide-react-native/icons/merge';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useDeleteDocuments } from '../../../components/documents/useDeleteDocuments';
import { useMoveDocuments } from '../../../components/documents/useMoveDocuments';
import { useShareDocuments } from '../../../components/documents/useShareDocuments';
import { HeaderBar } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Toolbar, ToolbarButton } from '../../../components/Toolbar';
import { openTool, useToolMenu } from '../../../components/tools/useToolMenu';
import { useToolNames } from '../../../components/tools/useToolNames';
import type { Document } from '../../../core/entities/Document';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useLibraryMessages } from '../useLibraryMessages';

interface SelectionHeaderProps {
  selectedCount: number;
  onSelectAll: () => void;
  onClear: () => void;
}

export function SelectionHeader({
  selectedCount,
  onSelectAll,
  onClear,
}: SelectionHeaderProps): ReactElement {
  const common = useCommonMessages();
  return (
    <HeaderBar>
      <IconButton icon={X} label={common('cancel')} onPress={onClear} />
      <AppText role="heading" variant="heading" numberOfLines={1} isCentered style={styles.title}>
        {common('selectedCount', { count: selectedCount })}
      </AppText>
      <IconButton icon={CheckCheck} label={common('selectAll')} onPress={onSelectAll} />
    </HeaderBar>
  );
}

interface SelectionToolbarProps {
  documents: Document[];
  onDone: () => void;
}

export function SelectionToolbar({ documents, onDone }: SelectionToolbarProps): ReactElement {
  const t = useLibraryMessages();
  const common = useCommonMessages();
  const toolNames = useToolNames();
  const showToolMenu = useToolMenu();
  const moveDocuments = useMoveDocuments();
  const shareDocuments = useShareDocuments();
  const deleteDocuments = useDeleteDocuments();
  const documentIds = documents.map(({ id }) => id);
  return (
    <Toolbar>
      <ToolbarButton
        icon={FolderInput}
        label={t('move')}
        onPress={() =>
          moveDocuments.mutate(documents, { onSuccess: (isMoved) => isMoved && onDone() })
        }
      />
      <ToolbarButton
        icon={Merge}
        label={toolNames('merge')}
        onPress={() => openTool('/tools/merge', documentIds)}
      />
      <ToolbarButton
        icon={LayoutGrid}
        label={t('tools')}
        onPress={() => showToolMenu(documentIds)}
      />
      <ToolbarButton
        icon={Share}
        label={common('share')}
        isDisabled={shareDocuments.isPending}
        onPress={() => shareDocuments.mutate(documents)}
      />
      <ToolbarButton
        icon={Trash}
        label={common('delete')}
        color="danger"
        onPress={() => deleteDocuments.mutate(documents)}
      />
    </Toolbar>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
