import type { ReactElement, ReactNode } from 'react';

import { QueryView } from '../../../components/QueryView';
import { useToolNames } from '../../../components/tools/useToolNames';
import type { Document } from '../../../core/entities/Document';
import {
  listEmbeddedResources,
  type EmbeddedResources,
} from '../../../core/operations/listEmbeddedResources';
import { useDocumentQuery } from '../../../hooks/useDocumentQuery';

interface ResourceLoaderProps {
  document: Document;
  /** Renders the whole screen. */
  children: (resources: EmbeddedResources) => ReactNode;
}

export function ResourceLoader({ document, children }: ResourceLoaderProps): ReactElement {
  const toolNames = useToolNames();
  const query = useDocumentQuery(listEmbeddedResources, document, {});
  return (
    <QueryView query={query} screenTitle={toolNames('extract')}>
      {({ result }) => children(result)}
    </QueryView>
  );
}
