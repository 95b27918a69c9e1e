import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Section } from '../../components/GroupedCard';
import { CompressionPreview } from '../../components/tools/compress/CompressionPreview';
import { CompressOptionsForm } from '../../components/tools/compress/CompressOptionsForm';
import { useCompressMessages } from '../../components/tools/compress/useCompressMessages';
import { ReplaceOriginalCard } from '../../components/tools/ReplaceOriginalCard';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { useWatermarkForm } from '../../components/tools/watermark/useWatermarkForm';
import { WatermarkContentFields } from '../../components/tools/watermark/WatermarkContentFields';
import { WatermarkPreview } from '../../components/tools/watermark/WatermarkPreview';
import { WatermarkStyleFields } from '../../components/tools/watermark/WatermarkStyleFields';
import { DEFAULT_IMAGE_QUALITY, type ImageQuality } from '../../core/images/compressionLevels';
import { MAX_JOB_INPUT_BYTES } from '../../core/limits';
import { batchTool, type BatchOptions } from '../../use-cases/tools/batchTool';
import { BatchSummary } from './components/BatchSummary';
import { useBatchMessages } from './useBatchMessages';

const TOOL_IDS: BatchOptions['toolId'][] = ['compress', 'watermark'];

export function BatchScreen(): ReactElement {
  const t = useBatchMessages();
  const compressMessages = useCompressMessages();
  const toolNames = useToolNames();
  const source = useToolSource();
  const [toolId, setToolId] = useState(TOOL_IDS[0]);
  const [imageQuality, setImageQuality] = useState<ImageQuality>(DEFAULT_IMAGE_QUALITY);
  const [replacesOriginal, setReplacesOriginal] = useState(false);
  const pageCounts = source.documents.map(({ pageCount }) => pageCount);
  const watermarkForm = useWatermarkForm(Math.max(0, ...pageCounts));
  const firstDocument = source.documents.at(0);

  function getOptions(): BatchOptions | undefined {
    if (toolId === 'compress') {
      return { toolId, imageQuality, replacesOriginal, copySuffix: compressMessages('copySuffix') };
    }
    return watermarkForm.options && { toolId, ...watermarkForm.options, replacesOriginal };
  }

  function renderPreview(): ReactElement | undefined {
    if (!firstDocument || firstDocument.sizeBytes > MAX_JOB_INPUT_BYTES) {
      return undefined;
    }
    return (
      <Section key={firstDocument.id} caption={t('preview')}>
        {toolId === 'compress' ? (
          <CompressionPreview document={firstDocument} imageQuality={imageQuality} />
        ) : (
          <WatermarkPreview document={firstDocument} form={watermarkForm} />
        )}
      </Section>
    );
  }

  return (
    <ToolScreen
      tool={batchTool}
      source={source}
      options={getOptions()}
      preview={renderPreview()}
      moreOptions={
        <>
          {toolId === 'watermark' && <WatermarkStyleFields form={watermarkForm} />}
          <ReplaceOriginalCard value={replacesOriginal} onChange={setReplacesOriginal} />
        </>
      }
      renderResult={({ details }) => <BatchSummary toolId={toolId} outcomes={details} />}
    >
      <Section caption={t('tool')}>
        <SegmentedControl
          label={t('tool')}
          options={TOOL_IDS.map((value) => ({ value, label: toolNames(value) }))}
          value={toolId}
          onChange={setToolId}
        />
      </Section>
      {toolId === 'compress' ? (
        <CompressOptionsForm imageQuality={imageQuality} onChange={setImageQuality} />
      ) : (
        <WatermarkContentFields form={watermarkForm} />
      )}
    </ToolScreen>
  );
}
