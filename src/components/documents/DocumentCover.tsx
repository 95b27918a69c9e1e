import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { Document } from '../../core/entities/Document';
import type { Size } from '../../core/geometry/shapes';
import { useIsLocked } from '../../hooks/useDocuments';
import { useRuntime } from '../../hooks/useRuntime';
import { loadCoverUri } from '../../use-cases/documents/loadCoverUri';
import { PaperImage } from './PaperImage';

interface DocumentCoverProps {
  document: Document;
  bounds: Size;
}

export function DocumentCover({ document, bounds }: DocumentCoverProps): ReactElement {
  const runtime = useRuntime();
  const isLocked = useIsLocked(document);
  const { data: uri, isError } = useQuery({
    queryKey: [document.id, document.revisionId, 'cover'],
    queryFn: ({ signal }) => loadCoverUri(runtime, document, { signal }),
    enabled: !isLocked,
    // The file is the cache, and the system may delete it at any time.
    gcTime: 0,
  });
  if (isLocked || isError) {
    return (
      <PaperImage uri={undefined} bounds={bounds} placeholderIcon={isLocked ? Lock : FileText} />
    );
  }
  return <PaperImage uri={uri} bounds={bounds} />;
}
