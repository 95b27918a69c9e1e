import type { ReactElement, ReactNode } from 'react';

import type { Document } from '../../core/entities/Document';
import { listAnnotations, type AnnotationListing } from '../../core/operations/listAnnotations';
import { useDocumentQuery } from '../../hooks/useDocumentQuery';
import { DocumentGate } from '../documents/DocumentGate';
import { QueryView } from '../QueryView';

type RenderScreen = (props: { document: Document; listing: AnnotationListing }) => ReactNode;

/** Renders a canvas editor once its document is unlocked and its annotations have been read. */
export function AnnotationGate({
  documentId,
  children,
}: {
  documentId: string;
  children: RenderScreen;
}): ReactElement {
  return (
    <DocumentGate documentId={documentId}>
      {(document) => <AnnotationLoader document={document}>{children}</AnnotationLoader>}
    </DocumentGate>
  );
}

function AnnotationLoader({
  document,
  children,
}: {
  document: Document;
  children: RenderScreen;
}): ReactElement {
  const query = useDocumentQuery(listAnnotations, document, {});
  return (
    <QueryView query={query} screenTitle={document.title}>
      {({ result }) => children({ document, listing: result })}
    </QueryView>
  );
}
