import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '../core/ports/PdfView';

const FIT_WIDTH = 0;
// A double tap zooms halfway to the maximum.
const MAX_ZOOM = 5;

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
  const goToPage = (pageIndex: number): void => pdfRef.current?.setPage(pageIndex + 1);
  useImperativeHandle(ref, () => ({ goToPage }));

  // iOS applies the `page` prop again whenever the view is resized, as by the keyboard, which
  // would scroll away from the page being read.
  const initialPageProps =
    Platform.OS === 'ios'
      ? { onLoadComplete: () => goToPage(initialPageIndex) }
      : { page: initialPageIndex + 1 };

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      password={password}
      {...initialPageProps}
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
