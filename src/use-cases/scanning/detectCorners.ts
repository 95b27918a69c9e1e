import { detectDocumentEdges } from '../../core/operations/detectDocumentEdges';
import type { LocalFile } from '../../core/ports/FileStore';
import type { Corners } from '../../core/scan/corners';
import type { Runtime } from '../Runtime';

/** Returns null when the photo shows no document. */
export async function detectCorners(
  { engine }: Runtime,
  photo: LocalFile,
): Promise<Corners | null> {
  const request = { inputFiles: [photo], options: { extrapolatesCorners: true } };
  return (await engine.run(detectDocumentEdges, request)).result.corners;
}
