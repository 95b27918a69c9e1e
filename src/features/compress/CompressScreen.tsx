import { useState, type ReactElement } from 'react';

import { GroupedCard } from '../../components/GroupedCard';
import { CompressionPreview } from '../../components/tools/compress/CompressionPreview';
import { CompressOptionsForm } from '../../components/tools/compress/CompressOptionsForm';
import { SizeComparison } from '../../components/tools/compress/SizeComparison';
import { useCompressMessages } from '../../components/tools/compress/useCompressMessages';
import { ReplaceOriginalRow } from '../../components/tools/ReplaceOriginalRow';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { DEFAULT_IMAGE_QUALITY, type ImageQuality } from '../../core/images/compressionLevels';
import { MAX_JOB_INPUT_BYTES } from '../../core/limits';
import { compressTool } from '../../use-cases/tools/compressTool';

export function CompressScreen(): ReactElement {
  const t = useCompressMessages();
  const toolNames = useToolNames();
  const source = useToolSource();
  const document = source.documents.at(0);
  const [imageQuality, setImageQuality] = useState<ImageQuality>(DEFAULT_IMAGE_QUALITY);
  const [replacesOriginal, setReplacesOriginal] = useState(false);
  return (
    <ToolScreen
      tool={compressTool}
      title={toolNames('compress')}
      source={source}
      options={{ imageQuality, replacesOriginal, copySuffix: t('copySuffix') }}
      renderResult={({ details }) => <SizeComparison {...details} />}
    >
      <CompressOptionsForm imageQuality={imageQuality} onChange={setImageQuality} />
      {document && document.sizeBytes <= MAX_JOB_INPUT_BYTES && (
        <CompressionPreview key={document.id} document={document} imageQuality={imageQuality} />
      )}
      <GroupedCard>
        <ReplaceOriginalRow value={replacesOriginal} onChange={setReplacesOriginal} />
      </GroupedCard>
    </ToolScreen>
  );
}
