import type { OfficePackage } from '../../package/OfficePackage';
import {
  getChild,
  getChildren,
  getDescendants,
  getRelationshipAttributes,
  getRelationshipId,
  parseNumber,
} from '../../package/xml';
import { createTextShape } from '../createTextShape';
import { mapFromGroup, readShapeRect, writeShapeRect } from '../shapeTransform';

const UNIT_SQUARE = { x: 0, y: 0, width: 1, height: 1 };
// In fractions of the chart's size.
const CAPTION_RECT = { x: 0.15, y: 0.12, width: 0.6, height: 0.2 };
const CAPTION_SIZE_PT = 9;

/** Inserts `lines`, if there are any, in front of the upper part of a chart. */
export function insertChartCaption(frame: Element, lines: string[]): void {
  if (lines.length > 0) {
    const caption = createTextShape(lines, CAPTION_SIZE_PT);
    writeShapeRect(caption, mapFromGroup(CAPTION_RECT, UNIT_SQUARE, readShapeRect(frame)));
    frame.after(caption);
  }
}

/** Inserts the text boxes and arrows that were drawn on each chart as shapes in front of it. */
export function insertChartAnnotations(
  root: Element,
  partPath: string,
  officePackage: OfficePackage,
): void {
  for (const frame of getDescendants(root, 'graphicFrame')) {
    const chartPath = officePackage.findTargetPath(
      partPath,
      getRelationshipId(frame.querySelector('chart')),
    );
    const anchors = chartPath
      ? getChildren(officePackage.readRelatedXml(chartPath, 'chartUserShapes'))
      : [];
    for (const anchor of anchors.reverse()) {
      const shape = anchor.lastElementChild ?? anchor;
      const [x = 0, y = 0, endX = 1, endY = 1] = ['from', 'to'].flatMap((marker) =>
        ['x', 'y'].map((axis) => parseNumber(getChild(anchor, marker, axis)?.textContent)),
      );
      writeShapeRect(
        shape,
        mapFromGroup(
          { x, y, width: endX - x, height: endY - y },
          UNIT_SQUARE,
          readShapeRect(frame),
        ),
      );
      // The ids belong to the annotations' own part, and would name other pictures in this one.
      for (const attribute of getDescendants(shape, '*').flatMap(getRelationshipAttributes)) {
        attribute.value = 'unresolved';
      }
      frame.after(shape);
    }
  }
}
