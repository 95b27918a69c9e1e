import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListTree from 'lucide-react-native/icons/list-tree';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useDocumentMenu } from '../../../components/documents/useDocumentMenu';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { navigateBack } from '../../../components/navigation';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import type { Document } from '../../../core/entities/Document';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useViewerMessages } from '../useViewerMessages';
import { FindPanel } from './FindPanel';
import { OutlineList } from './OutlineList';

interface ViewerHeaderProps {
  document: Document;
  onGoToPage: (pageIndex: number) => void;
}

export function ViewerHeader({ document, onGoToPage }: ViewerHeaderProps): ReactElement {
  const t = useViewerMessages();
  const common = useCommonMessages();
  const openSheet = useOpenSheet();
  const showDocumentMenu = useDocumentMenu(navigateBack);
  const [lastQuery, setLastQuery] = useState('');

  async function choosePage(
    title: string,
    render: (onSelect: (pageIndex: number) => void) => ReactNode,
  ): Promise<void> {
    const pageIndex = await openSheet<number>({ title, isTall: true, render });
    if (pageIndex !== undefined) {
      onGoToPage(pageIndex);
    }
  }

  function showFind(): void {
    void choosePage(t('find'), (onSelect) => (
      <FindPanel
        document={document}
        initialQuery={lastQuery}
        onQueryChange={setLastQuery}
        onSelect={onSelect}
      />
    ));
  }

  function showOutline(): void {
    void choosePage(t('contents'), (onSelect) => (
      <OutlineList document={document} onSelect={onSelect} />
    ));
  }

  const outlineItem = { icon: ListTree, label: t('contents'), onPress: showOutline };
  const actions = (
    <>
      <IconButton icon={Search} label={t('find')} onPress={showFind} />
      <IconButton
        icon={Ellipsis}
        label={common('more')}
        onPress={() => showDocumentMenu(document, [outlineItem])}
      />
    </>
  );
  return <Header title={document.title} actions={actions} />;
}
