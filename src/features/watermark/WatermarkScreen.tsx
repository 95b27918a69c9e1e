import { useState, type ReactElement } from 'react';

import { ReplaceOriginalCard } from '../../components/tools/ReplaceOriginalCard';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { useWatermarkForm } from '../../components/tools/watermark/useWatermarkForm';
import { WatermarkContentFields } from '../../components/tools/watermark/WatermarkContentFields';
import { WatermarkPreview } from '../../components/tools/watermark/WatermarkPreview';
import { WatermarkStyleFields } from '../../components/tools/watermark/WatermarkStyleFields';
import { watermarkTool } from '../../use-cases/tools/watermarkTool';

export function WatermarkScreen(): ReactElement {
  const source = useToolSource();
  const document = source.documents.at(0);
  const form = useWatermarkForm(document?.pageCount ?? 0);
  const [replacesOriginal, setReplacesOriginal] = useState(false);

  return (
    <ToolScreen
      tool={watermarkTool}
      source={source}
      options={form.options && { ...form.options, replacesOriginal }}
      preview={document && <WatermarkPreview key={document.id} document={document} form={form} />}
      moreOptions={
        <>
          <WatermarkStyleFields form={form} />
          <ReplaceOriginalCard value={replacesOriginal} onChange={setReplacesOriginal} />
        </>
      }
    >
      <WatermarkContentFields form={form} />
    </ToolScreen>
  );
}
