import { attempt, range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { OutputFilesPreview } from '../../components/tools/OutputFilesPreview';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { exportTool, isImageExport } from '../../use-cases/tools/exportTool';
import { ExportForm } from './components/ExportForm';
import { ExportNotices } from './components/ExportNotices';
import { TextPreview } from './components/TextPreview';
import { DEFAULT_EXPORT_FIELDS, toExportOptions, type ExportFields } from './data/exportFields';
import { useExportMessages } from './useExportMessages';

const PREVIEW_DELAY_MS = 400;

export function ExportScreen(): ReactElement {
  const t = useExportMessages();
  const source = useToolSource();
  const [fields, setFields] = useState(DEFAULT_EXPORT_FIELDS);
  const document = source.documents.at(0);
  const pageCount = document?.pageCount ?? 0;
  const [pageRangeError, options] = attempt(() => toExportOptions(fields, pageCount));
  const pageRangeText = useDebouncedValue(fields.pageRangeText, PREVIEW_DELAY_MS);

  function updateFields(changes: Partial<ExportFields>): void {
    setFields((current) => ({ ...current, ...changes }));
  }

  function renderPreview(): ReactElement | null {
    const [, previewOptions] = attempt(() =>
      toExportOptions({ ...fields, pageRangeText }, pageCount),
    );
    if (!document || !previewOptions) {
      return null;
    }
    if (isImageExport(previewOptions)) {
      const pageIndexes = previewOptions.pageIndexes ?? range(pageCount);
      return (
        <OutputFilesPreview
          document={document}
          parts={pageIndexes.map((pageIndex) => [pageIndex])}
          caption={t('imageCount', { count: pageIndexes.length })}
        />
      );
    }
    return (
      <TextPreview
        // The previous format's preview must not stand in for this one while it loads.
        key={previewOptions.format}
        document={document}
        options={previewOptions}
        onUseLinesAsRows={() => updateFields({ usesLinesAsRows: true })}
      />
    );
  }

  return (
    <ToolScreen
      tool={exportTool}
      source={source}
      options={options ?? undefined}
      preview={renderPreview()}
      renderResult={({ details }) => document && <ExportNotices document={document} {...details} />}
    >
      <ExportForm fields={fields} pageRangeError={pageRangeError} onChange={updateFields} />
    </ToolScreen>
  );
}
