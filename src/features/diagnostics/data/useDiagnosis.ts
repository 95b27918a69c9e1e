import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Document } from '../../../core/entities/Document';
import type { Diagnosis } from '../../../core/operations/diagnoseDocument';
import type { LocalFile } from '../../../core/ports/FileStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { diagnosticsTool } from '../../../use-cases/tools/diagnosticsTool';
import { runToolJob } from '../../../use-cases/tools/runToolJob';

/** Has either a Library document or a picked file. */
export interface DiagnosisInput {
  document?: Document;
  file?: LocalFile;
}

/** Starts at once, and is cancelled when the component unmounts. */
export function useDiagnosis(
  { document, file }: DiagnosisInput,
  filePassword: string | undefined,
): { query: UseQueryResult<Diagnosis>; progress: number } {
  const runtime = useRuntime();
  const [progress, setProgress] = useState(0);
  const options = { pickedFile: file && { ...file, password: filePassword } };
  const query = useQuery({
    queryKey: [document?.id, document?.revisionId, diagnosticsTool.id, options],
    async queryFn({ signal }) {
      const inputIds = document ? [document.id] : [];
      const request = { inputIds, options, signal, onProgress: setProgress };
      return (await runToolJob(runtime, diagnosticsTool, request)).details;
    },
    gcTime: 0,
  });
  return { query, progress };
}
