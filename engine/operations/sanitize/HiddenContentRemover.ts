import { PDFName, PDFStream, type PDFDict } from '@cantoo/pdf-lib';

import { ContentEditor } from '../../pdf/content/ContentEditor';
import { filterText } from '../../pdf/content/filterText';
import { GraphicsTracker } from '../../pdf/content/GraphicsTracker';
import {
  CLIPPING_OPERATORS,
  PAINTING_OPERATORS,
  PATH_CONSTRUCTION_OPERATORS,
  PATH_ENDING_OPERATORS,
  TEXT_SHOWING_OPERATORS,
} from '../../pdf/content/operators';
import type { ContentOperation } from '../../pdf/content/parseContent';
import { lookupDict, lookupName } from '../../pdf/lookups';
import type { RemovalLog } from '../../pdf/removal/RemovalLog';
import type { LayerVisibility } from './LayerVisibility';

const LAYER_TAG = PDFName.of('OC');

/** Removes what hidden layers paint. Their changes to the graphics state apply all the same. */
export class HiddenContentRemover {
  private readonly layers: LayerVisibility;
  private readonly log: RemovalLog;
  private readonly visitedOwners = new Set<PDFDict | PDFStream>();

  constructor(layers: LayerVisibility, log: RemovalLog) {
    this.layers = layers;
    this.log = log;
  }

  /** Edits a page or a content stream, and the forms that it uses, once each. */
  filterContent(owner: PDFDict | PDFStream, parent?: ContentEditor): void {
    if (this.visitedOwners.has(owner)) {
      return;
    }
    this.visitedOwners.add(owner);
    const editor = new ContentEditor(owner, parent);
    const hiddenOperations = this.findHiddenOperations(editor);
    if (hiddenOperations.size > 0) {
      removePainting(editor, hiddenOperations);
    }
    for (const operation of editor.operations.filter(({ operator }) => operator === 'Do')) {
      this.filterXObject(editor, operation, hiddenOperations.has(operation));
    }
    if (!editor.hasChanges()) {
      return;
    }
    editor.commitChanges();
    if (owner instanceof PDFStream) {
      this.log.addObject(owner);
    } else {
      this.log.addPage(owner, editor.findChangedContentIds());
    }
  }

  private findHiddenOperations(editor: ContentEditor): Set<ContentOperation> {
    const hiddenOperations = new Set<ContentOperation>();
    let hiddenDepth = 0;
    for (const operation of editor.operations) {
      if (beginsSection(operation)) {
        const isLayer = operation.operands[0] === LAYER_TAG;
        const layer = isLayer ? editor.lookupProperties(operation) : undefined;
        hiddenDepth += hiddenDepth > 0 || !this.layers.isVisible(layer) ? 1 : 0;
      }
      if (hiddenDepth > 0) {
        hiddenOperations.add(operation);
        hiddenDepth -= operation.operator === 'EMC' ? 1 : 0;
      }
    }
    return hiddenOperations;
  }

  private filterXObject(
    editor: ContentEditor,
    operation: ContentOperation,
    isHidden: boolean,
  ): void {
    const xObject = editor.lookupResource('XObject', operation.operands.at(-1));
    if (!(xObject instanceof PDFStream)) {
      return;
    }
    if (isHidden || !this.layers.isVisible(lookupDict(xObject.dict, 'OC'))) {
      editor.removeOperation(operation);
      this.log.addObject(xObject);
    } else if (lookupName(xObject.dict, 'Subtype') === 'Form') {
      this.filterContent(xObject, editor);
    }
  }
}

function removePainting(editor: ContentEditor, hiddenOperations: Set<ContentOperation>): void {
  const tracker = new GraphicsTracker(editor);
  let path: ContentOperation[] = [];
  for (const operation of editor.operations) {
    const { operator } = operation;
    const isHidden = hiddenOperations.has(operation);
    tracker.applyOperation(operation);
    if (TEXT_SHOWING_OPERATORS.has(operator)) {
      filterText(editor, operation, tracker, (glyphs) => (isHidden ? [] : glyphs));
    } else if (PATH_CONSTRUCTION_OPERATORS.has(operator) || CLIPPING_OPERATORS.has(operator)) {
      path.push(operation);
    } else if (PATH_ENDING_OPERATORS.has(operator)) {
      if (isHidden) {
        removePath(editor, path, operation);
      }
      path = [];
    } else if (isHidden && beginsSection(operation)) {
      editor.replaceOperation(operation, '/Artifact BMC');
    } else if (isHidden && (PAINTING_OPERATORS.has(operator) || operator === 'DP')) {
      editor.removeOperation(operation);
    }
  }
}

function removePath(
  editor: ContentEditor,
  path: ContentOperation[],
  ending: ContentOperation,
): void {
  if (path.some(({ operator }) => CLIPPING_OPERATORS.has(operator))) {
    editor.removeOperation(ending, 'n');
  } else {
    [...path, ending].forEach((operation) => editor.removeOperation(operation));
  }
}

function beginsSection({ operator }: ContentOperation): boolean {
  return operator === 'BDC' || operator === 'BMC';
}
