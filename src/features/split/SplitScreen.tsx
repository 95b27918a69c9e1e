import { attempt } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { PageRangeField } from '../../components/form/PageRangeField';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { OutputFilesPreview } from '../../components/tools/OutputFilesPreview';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { listSplitParts } from '../../core/pages/listSplitParts';
import { splitTool } from '../../use-cases/tools/splitTool';
import { useSplitMessages } from './useSplitMessages';

export function SplitScreen(): ReactElement {
  const t = useSplitMessages();
  const source = useToolSource();
  const [usesRanges, setUsesRanges] = useState(false);
  const [rangesText, setRangesText] = useState('');

  const document = source.documents.at(0);
  const pageRanges = usesRanges ? rangesText : undefined;
  const [error, parts] = attempt(() => listSplitParts(pageRanges, document?.pageCount ?? 0));

  return (
    <ToolScreen tool={splitTool} source={source} options={parts ? { pageRanges } : undefined}>
      <SegmentedControl
        label={t('mode')}
        options={[
          { value: false, label: t('everyPage') },
          { value: true, label: t('pageRanges') },
        ]}
        value={usesRanges}
        onChange={setUsesRanges}
      />
      {usesRanges && (
        <PageRangeField
          autoFocus
          placeholder="1-3, 7"
          hint={t('pageRangesHint')}
          error={rangesText.trim() === '' ? null : error}
          value={rangesText}
          onChangeText={setRangesText}
        />
      )}
      {document && parts && (
        <OutputFilesPreview
          document={document}
          parts={parts}
          caption={t('fileCount', { count: parts.length })}
          footnote={t('summary', { count: parts.length })}
        />
      )}
    </ToolScreen>
  );
}
