import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Document } from '../../../core/entities/Document';
import { useRuntime } from '../../../hooks/useRuntime';
import { withReadOnlyCopy } from '../../../use-cases/documents/withReadOnlyCopy';

/**
 * The native view of iOS lets people type into fields and then discards it, so a fillable form is
 * shown as a read-only copy. Undefined for any other document. Reads the first `document` only.
 */
export function useReadOnlyCopyUri(document: Document): string | undefined {
  const runtime = useRuntime();
  const [initialDocument] = useState(document);
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const controller = new AbortController();
    const unmount = new Promise((resolve) => controller.signal.addEventListener('abort', resolve));
    // If the engine fails, the Viewer keeps showing the document itself.
    withReadOnlyCopy(runtime, initialDocument, controller.signal, async (copyUri) => {
      setUri(copyUri);
      await unmount;
    }).catch(noop);
    return () => controller.abort();
  }, [runtime, initialDocument]);
  return uri;
}
