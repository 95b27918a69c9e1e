import { useState, type ReactElement, type Ref } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '../../../components/Header';
import { ErrorState } from '../../../components/QueryView';
import { useOpenLink } from '../../../components/useOpenLink';
import { AppError } from '../../../core/AppError';
import type { Document } from '../../../core/entities/Document';
import type { PdfViewHandle } from '../../../core/ports/PdfView';
import { toPdfPassword } from '../../../core/protection/toPdfPassword';
import { useRuntime } from '../../../hooks/useRuntime';
import { useReadOnlyCopyUri } from '../data/useReadOnlyCopyUri';
import { FORM_BANNER_HEIGHT, FormBanner } from './FormBanner';

interface DocumentViewProps {
  viewRef: Ref<PdfViewHandle>;
  document: Document;
  pageIndex: number;
  isBelowHeader: boolean;
  onPageChange: (pageIndex: number) => void;
  onTap: () => void;
}

/** Shows one revision in the native PDF view, and a form under a banner that leads to Fill. */
export function DocumentView({ isBelowHeader, ...viewProps }: DocumentViewProps): ReactElement {
  const { document, pageIndex } = viewProps;
  const { storage } = useRuntime();
  const { top } = useSafeAreaInsets();
  const formUri = useReadOnlyCopyUri(document);
  const uri = formUri ?? storage.files.getRevisionUri(document);
  const headerHeight = HEADER_HEIGHT + (formUri ? FORM_BANNER_HEIGHT : 0);

  // The view has no content inset, so it slides down to keep the header off the first lines.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isBelowHeader ? headerHeight : 0, { duration: 180 }) }],
  }));

  return (
    <>
      <Animated.View style={[{ flex: 1, marginTop: top }, slideStyle]}>
        <FileView key={uri} uri={uri} {...viewProps} />
      </Animated.View>
      {formUri !== undefined && isBelowHeader && (
        <FormBanner documentId={document.id} pageIndex={pageIndex} />
      )}
    </>
  );
}

function FileView({
  viewRef,
  document,
  uri,
  pageIndex,
  ...handlers
}: Omit<DocumentViewProps, 'isBelowHeader'> & { uri: string }): ReactElement {
  const { services, passwords } = useRuntime();
  const openLink = useOpenLink();
  const [hasFailed, setHasFailed] = useState(false);
  // A changed prop would make the native view reload the document.
  const [initialPageIndex] = useState(pageIndex);
  const [password] = useState(passwords.getPassword(document.id));

  if (hasFailed) {
    const error = new AppError('damagedPdf', 'PdfView cannot load the file', {
      fileName: document.title,
    });
    return <ErrorState error={error} onRetry={() => setHasFailed(false)} />;
  }
  return (
    <services.PdfView
      ref={viewRef}
      uri={uri}
      password={password && toPdfPassword(password)}
      initialPageIndex={initialPageIndex}
      onError={() => setHasFailed(true)}
      onLinkPress={openLink}
      {...handlers}
    />
  );
}
