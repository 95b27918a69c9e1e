import { compact } from 'es-toolkit';

import { splitFileName } from '../../core/files/fileNames';
import type { Attachment, EmbeddedImage } from '../../core/operations/listEmbeddedResources';
import { formatPageRanges } from '../../core/pages/formatPageRanges';
import { useFormatters } from '../../i18n/useFormatters';
import { useExtractMessages } from './useExtractMessages';

const SEPARATOR = ' · ';

interface ResourceFacts {
  describeImage: (image: EmbeddedImage) => { dimensions: string; file: string; pages: string };
  describeAttachment: (attachment: Attachment) => string;
}

export function useResourceFacts(): ResourceFacts {
  const t = useExtractMessages();
  const { formatBytes, formatDate } = useFormatters();
  const formatPages = (pageIndexes: number[]): string =>
    t('pages', {
      count: pageIndexes.length,
      pages: formatPageRanges(pageIndexes),
    });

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
