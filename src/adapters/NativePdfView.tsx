import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '../core/ports/PdfView';

const FIT_WIDTH = 0;
const MAX_ZOOM = 8;

export function NativePdfView({
  ref,
  uri,
  password,
  initialPageIndex,
  onError,
  onPageChange,
  onTap,
  onLinkPress,
}: PdfViewProps): ReactElement {
  const pdfRef = useRef<PdfRef>(null);
  useImperativeHandle(ref, () => ({
    goToPage: (pageIndex) => pdfRef.current?.setPage(pageIndex + 1),
  }));
  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      password={password}
      page={initialPageIndex + 1}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      renderActivityIndicator={() => <ActivityIndicator />}
      onError={onError}
      onPageChanged={(pageNumber) => onPageChange(pageNumber - 1)}
      onPageSingleTap={onTap}
      onPressLink={(url) => onLinkPress(url)}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
