import { useState, type ReactElement, type Ref } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '../../../components/Header';
import { ErrorState } from '../../../components/QueryView';
import { useOpenLink } from '../../../components/useOpenLink';
import { AppError } from '../../../core/AppError';
import type { Document } from '../../../core/entities/Document';
import type { PdfViewHandle } from '../../../core/ports/PdfView';
import { toPdfPassword } from '../../../core/toPdfPassword';
import { useRuntime } from '../../../hooks/useRuntime';

interface DocumentViewProps {
  viewRef: Ref<PdfViewHandle>;
  document: Document;
  /** Read on the first render only. */
  pageIndex: number;
  isBelowHeader: boolean;
  onPageChange: (pageIndex: number) => void;
  onTap: () => void;
}

/** Shows one revision in the native PDF view. */
export function DocumentView({
  viewRef,
  document,
  pageIndex,
  isBelowHeader,
  ...handlers
}: DocumentViewProps): ReactElement {
  const { services, storage, passwords } = useRuntime();
  const { top } = useSafeAreaInsets();
  const openLink = useOpenLink();
  const [hasFailed, setHasFailed] = useState(false);
  // A changed prop would make the native view reload the document.
  const [initialPageIndex] = useState(pageIndex);
  const [password] = useState(passwords.getPassword(document.id));

  // The view has no content inset, so it slides down to keep the header off the first lines.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isBelowHeader ? HEADER_HEIGHT : 0, { duration: 180 }) }],
  }));

  if (hasFailed) {
    const error = new AppError('damagedPdf', 'PdfView cannot load the file', {
      fileName: document.title,
    });
    return <ErrorState error={error} onRetry={() => setHasFailed(false)} />;
  }
  return (
    <Animated.View style={[{ flex: 1, marginTop: top }, slideStyle]}>
      <services.PdfView
        ref={viewRef}
        uri={storage.files.getRevisionUri(document)}
        password={password && toPdfPassword(password)}
        initialPageIndex={initialPageIndex}
        onError={() => setHasFailed(true)}
        onLinkPress={openLink}
        {...handlers}
      />
    </Animated.View>
  );
}
