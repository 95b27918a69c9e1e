import { setImmediate } from 'node:timers/promises';

import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { createImagePdf, toPhotoSyntax } from '../../../test/fixtures/createImagePdf';
import { findReachableStreams } from '../../pdf/findReachableObjects';
import { recompressImages } from './recompressImages';

test('decodes at most four of many images at a time', async () => {
  const file = createImagePdf(range(20).map(() => toPhotoSyntax(200, 100)));
  const { context } = await PDFDocument.load(file.bytes);
  const rejectCall = () => Promise.reject(new Error('the fake platform has no codec'));
  let activeCount = 0;
  let maxActiveCount = 0;
  async function decodeImage() {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await setImmediate();
    activeCount -= 1;
    return rejectCall();
  }

  await recompressImages(findReachableStreams(context), 60, {
    imageCodec: {
      readImageSize: rejectCall,
      decodeImage,
      encodeCanvas: rejectCall,
      encodePixels: rejectCall,
    },
    loadPdfiumBinary: rejectCall,
    reportProgress() {},
  });

  expect(maxActiveCount).toBe(4);
});
