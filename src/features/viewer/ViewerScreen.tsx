import { clamp } from 'es-toolkit';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagePositionButton } from '../../components/documents/PagePositionButton';
import { GlassSurface } from '../../components/GlassSurface';
import { Screen } from '../../components/Screen';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import type { Document } from '../../core/entities/Document';
import type { PdfViewHandle } from '../../core/ports/PdfView';
import { useSaveReadingPosition } from '../../hooks/useSaveReadingPosition';
import { SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
import { DocumentView } from './components/DocumentView';
import { FindBar } from './components/FindBar';
import { FindPanel } from './components/FindPanel';
import { ThumbnailRail } from './components/ThumbnailRail';
import { ViewerHeader } from './components/ViewerHeader';
import { ViewerToolbar } from './components/ViewerToolbar';
import type { FindPosition } from './data/useFindInDocument';
import { useFollowReadingPosition } from './data/useFollowReadingPosition';
import { useViewerMessages } from './useViewerMessages';

interface ViewerScreenProps {
  document: Document;
  initialPageIndex: number;
  /** The search that led to the initial page. */
  initialQuery: string | undefined;
}

export function ViewerScreen({
  document,
  initialPageIndex,
  initialQuery,
}: ViewerScreenProps): ReactElement {
  const t = useViewerMessages();
  const openSheet = useOpenSheet();
  const { isLandscapeTablet } = useWindowClass();
  const viewRef = useRef<PdfViewHandle>(null);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  // Deferred, so that the page starts to load before the controls render.
  const areControlsRendered = useDeferredValue(areControlsVisible, false);
  const [findPosition, setFindPosition] = useState<FindPosition | undefined>(
    initialQuery ? { query: initialQuery, pageIndex: initialPageIndex } : undefined,
  );
  const [requestedPageIndex, setPageIndex] = useState(initialPageIndex);
  // An edit can remove the page that was open.
  const pageIndex = clamp(requestedPageIndex, 0, Math.max(0, document.pageCount - 1));
  useSaveReadingPosition(document.id, pageIndex);

  function goToPage(nextPageIndex: number): void {
    setPageIndex(nextPageIndex);
    viewRef.current?.goToPage(nextPageIndex);
  }
  useFollowReadingPosition(document, goToPage);

  function goToMatch(position: FindPosition): void {
    setFindPosition(position);
    goToPage(position.pageIndex);
  }

  async function showFindPanel(): Promise<void> {
    const position = await openSheet<FindPosition>({
      title: t('find'),
      isTall: true,
      render: (close) => (
        <FindPanel document={document} initialQuery={findPosition?.query ?? ''} onSelect={close} />
      ),
    });
    if (position) {
      goToMatch(position);
    }
  }

  const navigationProps = { document, pageIndex, onGoToPage: goToPage };
  const hasSeveralPages = document.pageCount > 1;
  const rail = hasSeveralPages && (
    <ThumbnailRail {...navigationProps} isVertical={isLandscapeTablet} />
  );
  const findBar = findPosition && (
    <FindBar
      document={document}
      position={findPosition}
      onChange={goToMatch}
      onClose={() => setFindPosition(undefined)}
    />
  );
  return (
    <Screen>
      <View style={[styles.pages, isLandscapeTablet && styles.landscapePages]}>
        <DocumentView
          key={document.revisionId}
          viewRef={viewRef}
          document={document}
          pageIndex={pageIndex}
          isBelowHeader={areControlsVisible}
          onPageChange={setPageIndex}
          onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
        />
      </View>
      {areControlsRendered && (
        <View style={styles.controls}>
          <ViewerHeader {...navigationProps} onFind={() => void showFindPanel()} />
          <View style={styles.pageControls}>
            {isLandscapeTablet && rail}
            {hasSeveralPages && (
              <View style={styles.pagePosition}>
                <GlassSurface style={styles.pill} />
                <PagePositionButton {...navigationProps} />
              </View>
            )}
          </View>
          <ViewerToolbar
            document={document}
            pageIndex={pageIndex}
            accessory={findBar ?? (!isLandscapeTablet && rail)}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  // A page fits the view's width. At the window's full width, only its top would show.
  landscapePages: { marginHorizontal: '16%' },
  controls: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  pageControls: { flex: 1, pointerEvents: 'box-none' },
  pagePosition: { position: 'absolute', right: SPACING.sm, bottom: 2 },
  pill: { position: 'absolute', top: 6, bottom: 6, left: 0, right: 0, minHeight: 0 },
});
