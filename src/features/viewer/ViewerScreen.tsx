import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import type { Document } from '../../core/entities/Document';
import type { PdfViewHandle } from '../../core/ports/PdfView';
import { useSaveReadingPosition } from '../../hooks/useSaveReadingPosition';
import { DocumentView } from './components/DocumentView';
import { PagePill } from './components/PagePill';
import { ThumbnailRail } from './components/ThumbnailRail';
import { ViewerHeader } from './components/ViewerHeader';
import { ViewerToolbar } from './components/ViewerToolbar';
import { useFollowReadingPosition } from './data/useFollowReadingPosition';

interface ViewerScreenProps {
  document: Document;
  /** Defaults to the page that was read last. */
  pageNumber: number | undefined;
}

export function ViewerScreen({ document, pageNumber }: ViewerScreenProps): ReactElement {
  const viewRef = useRef<PdfViewHandle>(null);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [requestedPageIndex, setPageIndex] = useState(
    pageNumber ? pageNumber - 1 : document.lastPageIndex,
  );
  // An edit can remove the page that was open.
  const pageIndex = clamp(requestedPageIndex, 0, Math.max(0, document.pageCount - 1));
  useSaveReadingPosition(document.id, pageIndex);

  function goToPage(nextPageIndex: number): void {
    setPageIndex(nextPageIndex);
    viewRef.current?.goToPage(nextPageIndex);
  }
  useFollowReadingPosition(document, goToPage);

  const navigationProps = { document, pageIndex, onGoToPage: goToPage };
  const hasSeveralPages = document.pageCount > 1;
  return (
    <Screen>
      <DocumentView
        key={document.revisionId}
        viewRef={viewRef}
        document={document}
        pageIndex={pageIndex}
        isBelowHeader={areControlsVisible}
        onPageChange={setPageIndex}
        onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
      />
      {areControlsVisible && (
        <View style={styles.controls}>
          <ViewerHeader document={document} onGoToPage={goToPage} />
          <View style={styles.bottomControls}>
            {hasSeveralPages && <PagePill {...navigationProps} />}
            <ViewerToolbar
              document={document}
              pageIndex={pageIndex}
              accessory={hasSeveralPages && <ThumbnailRail {...navigationProps} />}
            />
          </View>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  bottomControls: { marginTop: 'auto', pointerEvents: 'box-none' },
});
