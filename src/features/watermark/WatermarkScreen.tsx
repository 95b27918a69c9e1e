import { useState, type ReactElement } from 'react';

import { GroupedCard } from '../../components/GroupedCard';
import { ReplaceOriginalRow } from '../../components/tools/ReplaceOriginalRow';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { useWatermarkForm } from '../../components/tools/watermark/useWatermarkForm';
import { WatermarkForm } from '../../components/tools/watermark/WatermarkForm';
import { watermarkTool } from '../../use-cases/tools/watermarkTool';

export function WatermarkScreen(): ReactElement {
  const toolNames = useToolNames();
  const source = useToolSource();
  const document = source.documents.at(0);
  const form = useWatermarkForm(document?.pageCount ?? 0);
  const [replacesOriginal, setReplacesOriginal] = useState(false);
  return (
    <ToolScreen
      tool={watermarkTool}
      title={toolNames('watermark')}
      source={source}
      options={form.options && { ...form.options, replacesOriginal }}
    >
      {document && <WatermarkForm document={document} form={form} />}
      <GroupedCard>
        <ReplaceOriginalRow value={replacesOriginal} onChange={setReplacesOriginal} />
      </GroupedCard>
    </ToolScreen>
  );
}
