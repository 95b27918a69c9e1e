import type { PDFDict, PDFDocument } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import { parseHexColor } from '../../../src/core/colors';
import type { Size } from '../../../src/core/geometry/shapes';
import type { WatermarkContent } from '../../../src/core/operations/addWatermark';
import { splitJpeg } from '../../image/jpeg/jpegSegments';
import { limitSize } from '../../image/limitSize';
import { openInputImage } from '../../image/openInputImage';
import { readPixels } from '../../image/readPixels';
import { addResource } from '../../pdf/addResource';
import { createForm, type ContentForm } from '../../pdf/annotations/createForm';
import { createJpegStream, encodeImageStream } from '../../pdf/images/encodeImageStream';
import { FontEmbedder } from '../../pdf/text/FontEmbedder';
import type { SeekableFile, OperationContext } from '../../runtime/OperationContext';

const FONT_SIZE = 100;
/** Room for glyphs that reach beyond their advance width. */
const TEXT_PADDING = 10;
const MAX_IMAGE_LENGTH_PX = 2000;
const JPEG_ENCODING = { format: 'jpeg', quality: 0.9 } as const;

/** Embeds the text of `content` or, without one, `imageFile`. */
export function embedMark(
  document: PDFDocument,
  { text, color }: WatermarkContent,
  imageFile: SeekableFile | undefined,
  context: OperationContext,
): Promise<ContentForm> {
  if (text !== undefined) {
    return embedTextMark(document, text, color, context);
  }
  if (!imageFile) {
    throw new AppError('invalidOptions', 'options has no text and inputFiles has no image');
  }
  return embedImageMark(document, imageFile, context);
}

async function embedTextMark(
  document: PDFDocument,
  text: string,
  color: string,
  context: OperationContext,
): Promise<ContentForm> {
  const typeface = await new FontEmbedder(document, context).loadTypeface(text);
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  const lineWidths = lines.map((line) => typeface.measureLine(line, FONT_SIZE));
  const lineHeight = (typeface.ascent + typeface.descent) * FONT_SIZE;
  const width = Math.max(...lineWidths) + 2 * TEXT_PADDING;
  const height = lines.length * lineHeight;
  const resources = document.context.obj({});
  let operators = '';
  for (const [index, line] of lines.entries()) {
    const x = (width - lineWidths[index]) / 2;
    const y = height - index * lineHeight - typeface.ascent * FONT_SIZE;
    const style = { x, y, fontSize: FONT_SIZE, color: parseHexColor(color) };
    operators += await typeface.drawLine(line, style, resources);
  }
  return createMark(operators, resources, { width, height });
}

async function embedImageMark(
  document: PDFDocument,
  file: SeekableFile,
  context: OperationContext,
): Promise<ContentForm> {
  const source = await openInputImage(file, context.imageCodec);
  const image = await readPixels(source, limitSize(source, MAX_IMAGE_LENGTH_PX), {
    background: 'transparent',
    smoothingQuality: 'high',
  });
  const { width, height } = image;
  const isJpeg = splitJpeg(await file.readBytes()) !== undefined;
  const jpeg = isJpeg ? await context.imageCodec.encodePixels(image, JPEG_ENCODING) : undefined;
  const stream = jpeg
    ? createJpegStream(jpeg, image, document.context)
    : encodeImageStream(image, document.context);
  const resources = document.context.obj({});
  const name = addResource(resources, 'XObject', document.context.register(stream));
  return createMark(`${width} 0 0 ${height} 0 0 cm ${name} Do`, resources, { width, height });
}

function createMark(operators: string, resources: PDFDict, size: Size): ContentForm {
  return {
    ref: createForm(resources.context, operators, { x: 0, y: 0, ...size }, resources),
    ...size,
  };
}
