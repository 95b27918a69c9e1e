import type { z } from 'zod';

import { hasErrorCode } from '../../../src/core/AppError';
import { extractEmbeddedResources } from '../../../src/core/operations/extractEmbeddedResources';
import { describeImage } from '../../pdf/images/describeImage';
import { implementOperation } from '../../runtime/implementOperation';
import { exportImage, predictFormat } from './exportImage';
import { getImageFileName, loadResources, selectItems } from './loadResources';
import { readAttachment } from './readAttachment';

const ITEM_ERROR_CODES = [
  'damagedAttachment',
  'damagedImage',
  'embeddedImageTooLarge',
  'outOfMemory',
  'streamTooLarge',
] as const;

export const extractEmbeddedResourcesHandler = implementOperation(
  extractEmbeddedResources,
  async ({ imageIndexes, attachmentIndexes }, context) => {
    // The permission to copy covers text and graphics, not attachments (ISO 32000-2, table 22).
    const resources = await loadResources(context, imageIndexes?.length === 0 ? 'read' : 'copy');
    const images = selectItems(resources.images, imageIndexes);
    const embeddedFiles = selectItems(resources.embeddedFiles, attachmentIndexes);
    const result: z.input<typeof extractEmbeddedResources.resultSchema> = {
      images: [],
      attachments: [],
      failures: [],
    };

    async function extractItem(fileName: string, writeItem: () => Promise<void>): Promise<void> {
      try {
        await writeItem();
      } catch (error) {
        if (!hasErrorCode(error, ...ITEM_ERROR_CODES)) {
          throw error;
        }
        result.failures.push({ fileName, error: { code: error.code, details: error.details } });
      }
      const finishedCount =
        result.images.length + result.attachments.length + result.failures.length;
      context.reportProgress(finishedCount / (images.length + embeddedFiles.length));
    }

    // One at a time, so that memory does not grow with the number of items.
    for (const image of images) {
      await extractItem(getImageFileName(image, predictFormat(image)), async () => {
        const { format, bytes } = await exportImage(image, context);
        const fileName = getImageFileName(image, format);
        await context.writeFile(fileName, bytes);
        result.images.push({
          fileName,
          ...describeImage(image.stream).fullSize,
          pageIndexes: image.pageIndexes,
        });
      });
    }
    for (const { stream, attachment } of embeddedFiles) {
      const { fileName } = attachment;
      await extractItem(fileName, async () => {
        await context.writeFile(fileName, readAttachment(stream));
        result.attachments.push({ fileName });
      });
    }
    return result;
  },
);
