import { compact } from 'es-toolkit';

import { splitFileName } from '../../core/files/fileNames';
import type { Attachment, EmbeddedImage } from '../../core/operations/listEmbeddedResources';
import { useFormatters } from '../../i18n/useFormatters';

const SEPARATOR = ' · ';

interface ResourceFacts {
  describeImage: (image: EmbeddedImage) => { dimensions: string; file: string; pages: string };
  describeAttachment: (attachment: Attachment) => string;
}

export function useResourceFacts(): ResourceFacts {
  const { formatBytes, formatDate, formatPages } = useFormatters();

  return {
    describeImage: ({ width, height, format, sizeBytes, pageIndexes }) => ({
      dimensions: `${width} × ${height}`,
      file: [format.toUpperCase(), formatBytes(sizeBytes)].join(SEPARATOR),
      pages: formatPages(pageIndexes),
    }),
    describeAttachment: ({ fileName, sizeBytes, modifiedAt, pageIndexes }) =>
      compact([
        splitFileName(fileName).extension.replace('.', '').toUpperCase(),
        formatBytes(sizeBytes),
        modifiedAt && formatDate(modifiedAt),
        pageIndexes.length > 0 && formatPages(pageIndexes),
      ]).join(SEPARATOR),
  };
}
