import { useState, type ReactElement } from 'react';

import { EditorScreen } from '../../components/editor/EditorScreen';
import { useEditor } from '../../components/editor/useEditor';
import type { Document } from '../../core/entities/Document';
import { dropPage, listPages, pageArrangementSchema } from '../../core/pages/pageArrangement';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { organizeTool } from '../../use-cases/tools/organizeTool';
import { OrganizeToolbar } from './components/OrganizeToolbar';
import { PageGrid } from './components/PageGrid';
import { usePageSelection } from './data/usePageSelection';

interface OrganizeScreenProps {
  document: Document;
  initialPageIndex: number;
}

export function OrganizeScreen({ document, initialPageIndex }: OrganizeScreenProps): ReactElement {
  const common = useCommonMessages();
  const [initialState] = useState(() => listPages(document));
  const editor = useEditor({
    document,
    editorName: 'organize',
    stateSchema: pageArrangementSchema,
    initialState,
  });
  const selection = usePageSelection(editor.state);
  const [scrollRequest, setScrollRequest] = useState({ index: initialPageIndex });

  return (
    <EditorScreen editor={editor} tool={organizeTool} saveLabel={common('apply')}>
      <PageGrid
        pages={editor.state}
        selection={selection}
        scrollRequest={scrollRequest}
        onDrop={(fromIndex, toIndex) =>
          editor.updateState((pages) => dropPage(pages, selection.selectedIds, fromIndex, toIndex))
        }
      />
      <OrganizeToolbar
        editor={editor}
        selection={selection}
        onScrollToIndex={(index) => setScrollRequest({ index })}
      />
    </EditorScreen>
  );
}
