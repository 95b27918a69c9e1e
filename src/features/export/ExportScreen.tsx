import { attempt } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { exportTool, isImageExport } from '../../use-cases/tools/exportTool';
import { ExportForm } from './components/ExportForm';
import { ExportNotices } from './components/ExportNotices';
import { ImagesPreview } from './components/ImagesPreview';
import { TextPreview } from './components/TextPreview';
import { DEFAULT_EXPORT_FIELDS, toExportOptions, type ExportFields } from './data/exportFields';

const PREVIEW_DELAY_MS = 400;

export function ExportScreen(): ReactElement {
  const toolNames = useToolNames();
  const source = useToolSource();
  const [fields, setFields] = useState(DEFAULT_EXPORT_FIELDS);
  const document = source.documents.at(0);
  const pageCount = document?.pageCount ?? 0;
  const [pageRangeError, options] = attempt(() => toExportOptions(fields, pageCount));
  const pageRangeText = useDebouncedValue(fields.pageRangeText, PREVIEW_DELAY_MS);
  const [, previewOptions] = attempt(() =>
    toExportOptions({ ...fields, pageRangeText }, pageCount),
  );

  function updateFields(changes: Partial<ExportFields>): void {
    setFields((current) => ({ ...current, ...changes }));
  }

  return (
    <ToolScreen
      tool={exportTool}
      title={toolNames('export')}
      source={source}
      options={options ?? undefined}
      renderResult={({ details }) => document && <ExportNotices document={document} {...details} />}
    >
      <ExportForm fields={fields} pageRangeError={pageRangeError} onChange={updateFields} />
      {document &&
        previewOptions &&
        (isImageExport(previewOptions) ? (
          <ImagesPreview document={document} options={previewOptions} />
        ) : (
          <TextPreview
            // The previous format's preview must not stand in for this one while it loads.
            key={previewOptions.format}
            document={document}
            options={previewOptions}
            onUseLinesAsRows={() => updateFields({ usesLinesAsRows: true })}
          />
        ))}
    </ToolScreen>
  );
}
