import type { EnginePlatform } from '../runtime/OperationContext';
import { createImageCodec } from './createImageCodec';
import type { PageApi } from './pageApi';

export function createPlatform(pageApi: PageApi): EnginePlatform {
  const imageCodec = createImageCodec(pageApi);
  return { imageCodec, loadPdfiumBinary: () => pageApi.loadPdfiumBinary() };
}
