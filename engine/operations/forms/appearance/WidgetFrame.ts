import type { PDFDict, PDFRef } from '@cantoo/pdf-lib';

import type { Matrix } from '../../../../src/core/geometry/matrix';
import { normalizeRotation, type Rotation } from '../../../../src/core/geometry/pageGeometry';
import { formatNumbers } from '../../../pdf/formatNumbers';
import { lookupRect } from '../../../pdf/getPageGeometry';
import { lookupDict, lookupName, lookupNumber, lookupNumbers } from '../../../pdf/lookups';

// Readers translate the transformed BBox onto /Rect, so the matrices need no offset.
const MATRIX_BY_ROTATION: Record<Rotation, Matrix> = {
  0: [1, 0, 0, 1, 0, 0],
  90: [0, 1, -1, 0, 0, 0],
  180: [-1, 0, 0, -1, 0, 0],
  270: [0, -1, 1, 0, 0, 0],
};
const FILL_OPERATORS_BY_COMPONENT_COUNT = new Map([
  [1, 'g'],
  [3, 'rg'],
  [4, 'k'],
]);

/** The box in which a widget's content is drawn upright, with its background and border. */
export class WidgetFrame {
  readonly width: number;
  readonly height: number;
  /** 0 for a widget without a border colour. */
  readonly borderWidth: number;
  /** Collects what the content names. */
  readonly resources: PDFDict;
  private readonly characteristics: PDFDict | undefined;
  private readonly borderStyle: PDFDict | undefined;
  private readonly rotation: Rotation;

  constructor(widget: PDFDict) {
    const { width, height } = lookupRect(widget, 'Rect') ?? { width: 0, height: 0 };
    this.characteristics = lookupDict(widget, 'MK');
    this.borderStyle = lookupDict(widget, 'BS');
    this.rotation = normalizeRotation(lookupNumber(this.characteristics, 'R') ?? 0);
    [this.width, this.height] = this.rotation % 180 === 0 ? [width, height] : [height, width];
    this.borderWidth = this.formatFillColor('BC') ? (lookupNumber(this.borderStyle, 'W') ?? 1) : 0;
    this.resources = widget.context.obj({});
  }

  /** Registers an appearance stream. A comb field passes its `cellCount` to get dividers. */
  createAppearance(content: string, cellCount = 1): PDFRef {
    const { context } = this.resources;
    const operators = `${this.drawBackground()}${this.drawBorder(cellCount)}${content}`;
    return context.register(
      context.stream(operators, {
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [0, 0, this.width, this.height],
        Matrix: MATRIX_BY_ROTATION[this.rotation],
        Resources: this.resources,
      }),
    );
  }

  private drawBackground(): string {
    const color = this.formatFillColor('BG');
    return color ? `q ${color} 0 0 ${formatNumbers(this.width, this.height)} re f Q\n` : '';
  }

  private drawBorder(cellCount: number): string {
    const { width, height, borderWidth } = this;
    const strokeColor = this.formatFillColor('BC')?.toUpperCase();
    if (!strokeColor || borderWidth <= 0) {
      return '';
    }
    const style = lookupName(this.borderStyle, 'S');
    const inset = borderWidth / 2;
    const paths = [
      style === 'U'
        ? `0 ${formatNumbers(inset)} m ${formatNumbers(width, inset)} l`
        : `${formatNumbers(inset, inset, width - borderWidth, height - borderWidth)} re`,
    ];
    for (let cellIndex = 1; cellIndex < cellCount; cellIndex += 1) {
      const x = (cellIndex * width) / cellCount;
      paths.push(`${formatNumbers(x)} 0 m ${formatNumbers(x, height)} l`);
    }
    const dashPattern = style === 'D' ? '[3]' : '[]';
    return `q ${strokeColor} ${formatNumbers(borderWidth)} w ${dashPattern} 0 d ${paths.join(' ')} S Q\n`;
  }

  private formatFillColor(key: 'BC' | 'BG'): string | undefined {
    const components = lookupNumbers(this.characteristics, key);
    const operator = FILL_OPERATORS_BY_COMPONENT_COUNT.get(components.length);
    return operator && `${formatNumbers(...components)} ${operator}`;
  }
}
