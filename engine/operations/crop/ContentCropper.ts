import { PDFDict, PDFName, PDFStream, type PDFRef } from '@cantoo/pdf-lib';

import { multiplyMatrices, transformRect, type Matrix } from '../../../src/core/geometry/matrix';
import { getOverlap } from '../../../src/core/geometry/rectOverlap';
import type { Rect } from '../../../src/core/geometry/shapes';
import { addResource } from '../../pdf/addResource';
import { ContentEditor } from '../../pdf/content/ContentEditor';
import { filterText } from '../../pdf/content/filterText';
import {
  GraphicsTracker,
  INITIAL_GRAPHICS_STATE,
  toMatrix,
  type GraphicsState,
} from '../../pdf/content/GraphicsTracker';
import {
  CLIPPING_OPERATORS,
  PATH_CONSTRUCTION_OPERATORS,
  PATH_ENDING_OPERATORS,
  TEXT_SHOWING_OPERATORS,
} from '../../pdf/content/operators';
import type { ContentOperation } from '../../pdf/content/parseContent';
import { deleteEntries } from '../../pdf/deleteEntries';
import { lookupRect } from '../../pdf/getPageGeometry';
import { lookupDict, lookupName, lookupNumbers, lookupStream } from '../../pdf/lookups';
import { cropImage } from './cropImage';
import { cropPath } from './cropPath';
import { UnsplittableContentError, type CroppedStream, type CropRegion } from './CropRegion';
import { findOnlyTileMatrix } from './findOnlyTileMatrix';
import { selectGlyphsInside } from './selectGlyphsInside';

const UNIT_SQUARE: Rect = { x: 0, y: 0, width: 1, height: 1 };
// Forms can refer to themselves, and a few nested forms can paint billions of times.
const MAX_FORM_DEPTH = 40;
const MAX_FORM_COUNT = 50_000;

/** Removes from content what it paints outside a region. Use one per page or annotation. */
export class ContentCropper {
  private readonly region: CropRegion;
  private formDepth = 0;
  private formCount = 0;

  constructor(region: CropRegion) {
    this.region = region;
  }

  /** Returns the bounds of the removed glyphs that reach into the region. */
  async cropContent(editor: ContentEditor, initialState = INITIAL_GRAPHICS_STATE): Promise<Rect[]> {
    const tracker = new GraphicsTracker(editor, initialState);
    const cutGlyphRects: Rect[] = [];
    const addCutGlyph = (rect: Rect): void => void cutGlyphRects.push(rect);
    let path: ContentOperation[] = [];
    for (const operation of editor.operations) {
      const { operator } = operation;
      tracker.applyOperation(operation);
      if (TEXT_SHOWING_OPERATORS.has(operator)) {
        filterText(editor, operation, tracker, (glyphs) =>
          selectGlyphsInside(glyphs, tracker, this.region, addCutGlyph),
        );
      } else if (PATH_CONSTRUCTION_OPERATORS.has(operator) || CLIPPING_OPERATORS.has(operator)) {
        path.push(operation);
      } else if (PATH_ENDING_OPERATORS.has(operator)) {
        cropPath(editor, [...path, operation], tracker.state, this.region.box);
        path = [];
      } else if (operator === 'Do' || operator === 'BI') {
        (await this.cropXObject(editor, operation, tracker.state)).forEach(addCutGlyph);
      } else if (operator === 'gs') {
        await this.cropSoftMask(editor, operation, tracker.state.ctm);
      } else if (operator === 'scn' || operator === 'SCN') {
        await this.cropPattern(editor, operation, initialState.ctm);
      }
    }
    return cutGlyphRects;
  }

  /** `state.ctm` maps the space of the form's own content to PDF space. */
  async cropForm(
    form: PDFStream,
    state: GraphicsState,
    parent?: ContentEditor,
  ): Promise<CroppedStream> {
    this.formDepth += 1;
    this.formCount += 1;
    if (this.formDepth > MAX_FORM_DEPTH || this.formCount > MAX_FORM_COUNT) {
      throw new UnsplittableContentError(
        `formDepth ${this.formDepth}, formCount ${this.formCount}`,
      );
    }
    const editor = new ContentEditor(form, parent);
    const cutGlyphRects = await this.cropContent(editor, state);
    this.formDepth -= 1;
    const replacement = editor.hasChanges() ? editor.createStream() : undefined;
    return { ref: this.registerReplacement(form, replacement), cutGlyphRects };
  }

  private async cropXObject(
    editor: ContentEditor,
    operation: ContentOperation,
    state: GraphicsState,
  ): Promise<Rect[]> {
    const operand = operation.operands.at(-1);
    const xObject = editor.lookupResource('XObject', operand) ?? operand;
    if (!(xObject instanceof PDFStream)) {
      return [];
    }
    const ctm = isImage(xObject) ? state.ctm : getFormMatrix(xObject, state.ctm);
    const bounds = isImage(xObject) ? UNIT_SQUARE : lookupRect(xObject.dict, 'BBox');
    const overlap = bounds ? getOverlap(transformRect(ctm, bounds), this.region.box) : 'crossing';
    if (overlap === 'outside') {
      editor.removeOperation(operation);
      this.region.log.addObject(xObject);
    }
    if (overlap !== 'crossing') {
      return [];
    }
    const { ref, cutGlyphRects } = await this.cropOnce(xObject, { ...state, ctm }, editor);
    if (ref) {
      editor.replaceOperation(operation, `${addResource(editor.resources, 'XObject', ref)} Do`);
    }
    return cutGlyphRects;
  }

  private async cropOnce(
    xObject: PDFStream,
    state: GraphicsState,
    parent: ContentEditor,
  ): Promise<CroppedStream> {
    const { box, cache, context } = this.region;
    if (!isImage(xObject) && !lookupDict(xObject.dict, 'Resources')) {
      // What this form paints depends on the resources of each page.
      return this.cropForm(xObject, state, parent);
    }
    const placement = JSON.stringify([state.ctm, box]);
    const results = cache.get(xObject) ?? new Map<string, CroppedStream>();
    let result = results.get(placement);
    if (!result && isImage(xObject)) {
      const replacement = await cropImage(xObject, state.ctm, box, context);
      result = { ref: this.registerReplacement(xObject, replacement), cutGlyphRects: [] };
    }
    result ??= await this.cropForm(xObject, state, parent);
    cache.set(xObject, results.set(placement, result));
    return result;
  }

  private async cropSoftMask(
    editor: ContentEditor,
    operation: ContentOperation,
    ctm: Matrix,
  ): Promise<void> {
    const parameters = editor.lookupResource('ExtGState', operation.operands.at(-1));
    if (!(parameters instanceof PDFDict)) {
      return;
    }
    const mask = lookupDict(parameters, 'SMask')?.clone();
    const group = lookupStream(mask, 'G');
    if (!mask || !group) {
      return;
    }
    const state = { ...INITIAL_GRAPHICS_STATE, ctm: getFormMatrix(group, ctm) };
    const { ref } = await this.cropForm(group, state, editor);
    if (ref) {
      const croppedParameters = parameters.clone();
      mask.set(PDFName.of('G'), ref);
      croppedParameters.set(PDFName.of('SMask'), mask);
      const parametersRef = parameters.context.register(croppedParameters);
      const name = addResource(editor.resources, 'ExtGState', parametersRef);
      editor.replaceOperation(operation, `${name} gs`);
    }
  }

  /** Browsers and Cairo draw some images as a pattern of one tile. */
  private async cropPattern(
    editor: ContentEditor,
    operation: ContentOperation,
    baseMatrix: Matrix,
  ): Promise<void> {
    const pattern = editor.lookupResource('Pattern', operation.operands.at(-1));
    if (!(pattern instanceof PDFStream)) {
      return;
    }
    const ctm = findOnlyTileMatrix(pattern, getFormMatrix(pattern, baseMatrix), this.region.box);
    const tile = ctm && (await this.cropOnce(pattern, { ...INITIAL_GRAPHICS_STATE, ctm }, editor));
    if (tile?.ref) {
      const name = addResource(editor.resources, 'Pattern', tile.ref);
      const components = operation.operands.slice(0, -1).map((operand) => operand.toString());
      editor.replaceOperation(operation, [...components, name, operation.operator].join(' '));
    }
  }

  private registerReplacement(original: PDFStream, replacement?: PDFStream): PDFRef | undefined {
    if (!replacement) {
      return undefined;
    }
    // XMP can hold a thumbnail, and the other two the whole original.
    deleteEntries(replacement.dict, ['Metadata', 'PieceInfo', 'Alternates']);
    this.region.log.addObject(original);
    return original.dict.context.register(replacement);
  }
}

export function getFormMatrix({ dict }: PDFStream, ctm = INITIAL_GRAPHICS_STATE.ctm): Matrix {
  return multiplyMatrices(toMatrix(lookupNumbers(dict, 'Matrix')), ctm);
}

function isImage({ dict }: PDFStream): boolean {
  return lookupName(dict, 'Subtype') === 'Image';
}
