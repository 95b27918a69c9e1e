import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import type { Document } from '../../../core/entities/Document';
import { OcrStatus } from './OcrStatus';

/** The lines below a document's summary in the Library. */
export function DocumentStatus({ document }: { document: Document }): ReactElement {
  return (
    <>
      {document.tags.length > 0 && (
        <AppText variant="caption" color="accent" numberOfLines={1}>
          {document.tags.map((tag) => `#${tag}`).join('  ')}
        </AppText>
      )}
      <OcrStatus document={document} />
    </>
  );
}
