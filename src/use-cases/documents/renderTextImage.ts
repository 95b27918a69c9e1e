import type { TextContent } from '../../core/annotations/textContent';
import type { Document } from '../../core/entities/Document';
import { renderTextPreview } from '../../core/operations/renderTextPreview';
import { listFontFiles } from '../fonts';
import type { DocumentRuntime } from '../Runtime';
import { runOnDocuments } from './runOnDocuments';

export interface TextImage {
  /** A `data:` URI. */
  uri: string;
  widthEm: number;
  heightEm: number;
}

/** Renders a text annotation exactly as it will be saved. */
export async function renderTextImage(
  runtime: DocumentRuntime,
  document: Document,
  annotationId: string,
  content: TextContent,
): Promise<TextImage> {
  const { result, outputFiles } = await runOnDocuments(runtime, renderTextPreview, {
    documents: [document],
    extraFiles: listFontFiles(runtime, [content.fontId]),
    options: { annotationId, content },
  });
  return { ...result, uri: outputFiles[0].uri };
}
