import {
  PDFHexString,
  PDFString,
  type PDFContext,
  type PDFDict,
  type PDFRef,
} from '@cantoo/pdf-lib';

import {
  getSignatureSize,
  SIGNATURE_STROKE_WIDTH,
} from '../../../src/core/annotations/signaturePath';
import { parseHexColor } from '../../../src/core/colors';
import type {
  BoxAnnotation,
  SignaturePlacement,
  TextAnnotation,
} from '../../../src/core/entities/Annotation';
import { multiplyMatrices, transformRect, type Matrix } from '../../../src/core/geometry/matrix';
import {
  getViewToPdfMatrix,
  normalizeRotation,
  type PageGeometry,
} from '../../../src/core/geometry/pageGeometry';
import { getRectCenter } from '../../../src/core/geometry/rectOverlap';
import { rotatePoint } from '../../../src/core/geometry/rotatedBox';
import { formatNumbers } from '../formatNumbers';
import { createForm, strokeSvgPath, toPdfRect, type ContentForm } from './createForm';
import { TEXT_FORM_FONT_SIZE } from './createTextForm';
import { PRIVATE_DATA_KEY } from './pageAnnotations';

interface PlacedContent {
  entries: { Rect: number[]; AP: { N: PDFRef } };
  privateData: { Kind: string; Color: number[]; RotationDeg: number; Content: PDFRef };
}

export function createTextEntries(
  context: PDFContext,
  annotation: TextAnnotation,
  content: ContentForm,
  geometry: PageGeometry,
): PDFDict {
  const { text, fontId, fontSize, color } = annotation;
  const scale = fontSize / TEXT_FORM_FONT_SIZE;
  const { entries, privateData } = placeContent(context, annotation, content, scale, geometry);
  const fill = formatNumbers(...parseHexColor(color));
  return context.obj({
    ...entries,
    Subtype: 'FreeText',
    Contents: PDFHexString.fromText(text),
    // A reader that edits the text builds its own appearance from these three.
    DA: PDFString.of(`/Helv ${formatNumbers(fontSize / geometry.userUnit)} Tf ${fill} rg`),
    BS: { W: 0 },
    Rotate: normalizeRotation(-privateData.RotationDeg),
    [PRIVATE_DATA_KEY]: {
      ...privateData,
      Text: PDFHexString.fromText(text),
      FontId: PDFHexString.fromText(fontId),
      WidthEm: content.width / TEXT_FORM_FONT_SIZE,
    },
  });
}

export function createSignatureEntries(
  context: PDFContext,
  placement: SignaturePlacement,
  geometry: PageGeometry,
): PDFDict {
  const { svgPath, color, signatureId } = placement;
  const size = getSignatureSize(svgPath);
  const path = strokeSvgPath(svgPath, color, SIGNATURE_STROKE_WIDTH, 'round');
  const operators = `1 0 0 -1 0 ${formatNumbers(size.height)} cm\n${path}`;
  const content = { ...size, ref: createForm(context, operators, { x: 0, y: 0, ...size }) };
  const scale = placement.width / size.width;
  const { entries, privateData } = placeContent(context, placement, content, scale, geometry);
  return context.obj({
    ...entries,
    Subtype: 'Stamp',
    Name: 'Signature',
    [PRIVATE_DATA_KEY]: {
      ...privateData,
      SignatureId: PDFHexString.fromText(signatureId),
      // A string holds at most 32,767 bytes in some readers.
      SvgPath: context.register(context.flateStream(svgPath)),
    },
  });
}

/** The appearance has no /Matrix and its /BBox equals /Rect, so that no reader rescales it. */
function placeContent(
  context: PDFContext,
  { kind, color, x, y, rotationDeg }: BoxAnnotation,
  content: ContentForm,
  scale: number,
  geometry: PageGeometry,
): PlacedContent {
  const [width, height] = [content.width * scale, content.height * scale];
  const center = getRectCenter({ x, y, width, height });
  const axis = rotatePoint({ x: 1, y: 0 }, rotationDeg);
  const contentToBox: Matrix = [scale, 0, 0, -scale, -width / 2, height / 2];
  const boxToView: Matrix = [axis.x, axis.y, -axis.y, axis.x, center.x, center.y];
  const contentToView = multiplyMatrices(contentToBox, boxToView);
  const contentToPdf = multiplyMatrices(contentToView, getViewToPdfMatrix(geometry));

  const rect = transformRect(contentToPdf, { ...content, x: 0, y: 0 });
  const operators = `${formatNumbers(...contentToPdf)} cm /Content Do`;
  const resources = context.obj({ XObject: { Content: content.ref } });
  return {
    entries: { Rect: toPdfRect(rect), AP: { N: createForm(context, operators, rect, resources) } },
    privateData: {
      Kind: kind,
      Color: parseHexColor(color),
      // Relative to the unrotated page, so that the annotation turns with its page.
      RotationDeg: rotationDeg - geometry.rotation,
      Content: content.ref,
    },
  };
}
