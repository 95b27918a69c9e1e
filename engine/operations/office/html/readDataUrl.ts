import { toBase64 } from '@exodus/bytes/base64.js';

export async function readDataUrl(blobUrl: string): Promise<string> {
  const blob = await (await fetch(blobUrl)).blob();
  return `data:${blob.type};base64,${toBase64(new Uint8Array(await blob.arrayBuffer()))}`;
}
