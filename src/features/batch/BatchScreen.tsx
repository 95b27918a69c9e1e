import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { GroupedCard, Section } from '../../components/GroupedCard';
import { CompressionPreview } from '../../components/tools/compress/CompressionPreview';
import { CompressOptionsForm } from '../../components/tools/compress/CompressOptionsForm';
import { useCompressMessages } from '../../components/tools/compress/useCompressMessages';
import { ReplaceOriginalRow } from '../../components/tools/ReplaceOriginalRow';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { useWatermarkForm } from '../../components/tools/watermark/useWatermarkForm';
import { WatermarkForm } from '../../components/tools/watermark/WatermarkForm';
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
  const previewedDocument = source.documents.at(0);

  function getOptions(): BatchOptions | undefined {
    if (toolId === 'compress') {
      return { toolId, imageQuality, replacesOriginal, copySuffix: compressMessages('copySuffix') };
    }
    return watermarkForm.options && { toolId, ...watermarkForm.options, replacesOriginal };
  }

  return (
    <ToolScreen
      tool={batchTool}
      title={toolNames('batch')}
      source={source}
      options={getOptions()}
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
      {toolId === 'compress' && (
        <CompressOptionsForm imageQuality={imageQuality} onChange={setImageQuality} />
      )}
      {toolId === 'compress' &&
        previewedDocument &&
        previewedDocument.sizeBytes <= MAX_JOB_INPUT_BYTES && (
          <Section caption={t('preview')}>
            <CompressionPreview
              key={previewedDocument.id}
              document={previewedDocument}
              imageQuality={imageQuality}
            />
          </Section>
        )}
      {toolId === 'watermark' && previewedDocument && (
        <WatermarkForm document={previewedDocument} form={watermarkForm} />
      )}
      <GroupedCard>
        <ReplaceOriginalRow value={replacesOriginal} onChange={setReplacesOriginal} />
      </GroupedCard>
    </ToolScreen>
  );
}
