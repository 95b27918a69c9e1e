import { intersection } from 'es-toolkit';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Section } from '../../../components/GroupedCard';
import { MarkdownText } from '../../../components/MarkdownText';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import type { Document } from '../../../core/entities/Document';
import type { TextExportOptions } from '../../../core/operations/exportDocument';
import { previewExport } from '../../../core/operations/previewExport';
import { useDocumentQuery } from '../../../hooks/useDocumentQuery';
import { usePagesWithoutText } from '../../../hooks/usePagesWithoutText';
import { useExportMessages } from '../useExportMessages';
import { OcrNotice } from './OcrNotice';
import { TablePreview } from './TablePreview';

interface TextPreviewProps {
  document: Document;
  options: TextExportOptions;
  onUseLinesAsRows: () => void;
}

/** The start of a text, Markdown or CSV export, or the next step when there is nothing to export. */
export function TextPreview({
  document,
  options,
  onUseLinesAsRows,
}: TextPreviewProps): ReactElement {
  const t = useExportMessages();
  const preview = useDocumentQuery(previewExport, document, options);
  const { data: emptyPageIndexes = [] } = usePagesWithoutText(document);
  const skippedPageIndexes = intersection(
    emptyPageIndexes,
    options.pageIndexes ?? emptyPageIndexes,
  );
  return (
    <QueryView query={preview}>
      {({ result: { hasText, excerpt, tables, tableCount } }) => {
        if (!hasText) {
          return <OcrNotice documentId={document.id} />;
        }
        const hiddenTableCount = tableCount - tables.length;
        return (
          <>
            {skippedPageIndexes.length > 0 && (
              <OcrNotice documentId={document.id} pageIndexes={skippedPageIndexes} />
            )}
            {options.format !== 'csv' && (
              <Section caption={t('preview')}>
                <Card>
                  {options.format === 'md' ? (
                    <MarkdownText text={excerpt} />
                  ) : (
                    <AppText>{excerpt}</AppText>
                  )}
                </Card>
              </Section>
            )}
            {options.format === 'csv' && tableCount === 0 && (
              <Notice message={t('noTable')}>
                <Button variant="outlined" label={t('useLinesAsRows')} onPress={onUseLinesAsRows} />
              </Notice>
            )}
            {tableCount > 0 && (
              <Section
                caption={
                  options.usesLinesAsRows ? t('preview') : t('tableCount', { count: tableCount })
                }
                footnote={
                  hiddenTableCount > 0 ? t('moreTables', { count: hiddenTableCount }) : undefined
                }
              >
                {tables.map((table, index) => (
                  <TablePreview key={index} table={table} />
                ))}
              </Section>
            )}
          </>
        );
      }}
    </QueryView>
  );
}
