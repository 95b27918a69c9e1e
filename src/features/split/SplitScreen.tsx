import { attempt } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { TextField } from '../../components/form/TextField';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { listSplitParts, MAX_PAGE_RANGES_LENGTH } from '../../core/pages/listSplitParts';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { splitTool } from '../../use-cases/tools/splitTool';
import { PartsPreview } from './components/PartsPreview';
import { useSplitMessages } from './useSplitMessages';

export function SplitScreen(): ReactElement {
  const t = useSplitMessages();
  const toolNames = useToolNames();
  const getErrorMessage = useErrorMessage();
  const source = useToolSource();
  const [usesRanges, setUsesRanges] = useState(false);
  const [rangesText, setRangesText] = useState('');
  const document = source.documents.at(0);
  const pageRanges = usesRanges ? rangesText : undefined;
  const [error, parts] = attempt(() => listSplitParts(pageRanges, document?.pageCount ?? 0));

  return (
    <ToolScreen
      tool={splitTool}
      title={toolNames('split')}
      source={source}
      options={parts ? { pageRanges } : undefined}
    >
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
        <TextField
          autoFocus
          autoCorrect={false}
          label={t('pageRangesLabel')}
          hint={t('pageRangesHint')}
          error={error && rangesText.trim() !== '' ? getErrorMessage(error) : undefined}
          placeholder="1-3, 7"
          keyboardType="numbers-and-punctuation"
          enterKeyHint="done"
          maxLength={MAX_PAGE_RANGES_LENGTH}
          value={rangesText}
          onChangeText={setRangesText}
        />
      )}
      {document && parts && <PartsPreview document={document} parts={parts} />}
    </ToolScreen>
  );
}
