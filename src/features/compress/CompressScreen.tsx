import { useState, type ReactElement } from 'react';

import { CompressionPreview } from '../../components/tools/compress/CompressionPreview';
import { CompressOptionsForm } from '../../components/tools/compress/CompressOptionsForm';
import { SizeComparison } from '../../components/tools/compress/SizeComparison';
import { useCompressMessages } from '../../components/tools/compress/useCompressMessages';
import { ReplaceOriginalCard } from '../../components/tools/ReplaceOriginalCard';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { DEFAULT_IMAGE_QUALITY, type ImageQuality } from '../../core/images/compressionLevels';
import { compressTool } from '../../use-cases/tools/compressTool';

export function CompressScreen(): ReactElement {
  const t = useCompressMessages();
  const source = useToolSource();
  const document = source.documents.at(0);
  const [imageQuality, setImageQuality] = useState<ImageQuality>(DEFAULT_IMAGE_QUALITY);
  const [replacesOriginal, setReplacesOriginal] = useState(false);

  return (
    <ToolScreen
      tool={compressTool}
      source={source}
      options={{ imageQuality, replacesOriginal, copySuffix: t('copySuffix') }}
      preview={
        document && (
          <CompressionPreview key={document.id} document={document} imageQuality={imageQuality} />
        )
      }
      moreOptions={<ReplaceOriginalCard value={replacesOriginal} onChange={setReplacesOriginal} />}
      renderResult={({ details }) => <SizeComparison {...details} />}
    >
      <CompressOptionsForm imageQuality={imageQuality} onChange={setImageQuality} />
    </ToolScreen>
  );
}
