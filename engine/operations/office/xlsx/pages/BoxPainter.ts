import type { Rect, Size } from '../../../../../src/core/geometry/shapes';
import { applyStyle, createSvgElement, toSizeStyle } from '../../html/elements';
import type { BoxStyle } from '../styles/readStyles';

const DASH_ARRAYS: Partial<Record<string, string>> = { dotted: '1 1', dashed: '4 2' };

/** `border` is a CSS value such as "1px solid black". */
function createBorderPaths(border: string, pathData: string): SVGElement[] {
  const [width, lineStyle, ...colorParts] = border.split(' ');
  const dashArray = DASH_ARRAYS[lineStyle];
  const path = createSvgElement('path', {
    d: pathData,
    stroke: colorParts.join(' '),
    'stroke-width': width,
    ...(dashArray ? { 'stroke-dasharray': dashArray } : { 'stroke-linecap': 'square' }),
  });
  return lineStyle === 'double'
    ? [path, createSvgElement('path', { d: pathData, stroke: 'white' })]
    : [path];
}

/** Collects fills and borders into one SVG path per style: far less to print than one box per cell. */
export class BoxPainter {
  private readonly pathDataByFill = new Map<string, string>();
  private readonly pathDataByBorder = new Map<string, string>();

  /** `style.background` must be a colour. */
  addBox(rect: Rect, style: BoxStyle): void {
    const [left, top, right, bottom] = [
      rect.x,
      rect.y,
      rect.x + rect.width,
      rect.y + rect.height,
    ].map(Math.round);
    const append = (
      pathDataByStyle: Map<string, string>,
      key: string | undefined,
      pathData: string,
    ): void => {
      if (key) {
        pathDataByStyle.set(key, (pathDataByStyle.get(key) ?? '') + pathData);
      }
    };
    append(this.pathDataByFill, style.background, `M${left} ${top}H${right}V${bottom}H${left}Z`);
    append(this.pathDataByBorder, style.borderTop, `M${left} ${top}H${right}`);
    append(this.pathDataByBorder, style.borderBottom, `M${left} ${bottom}H${right}`);
    append(this.pathDataByBorder, style.borderInlineStart, `M${left} ${top}V${bottom}`);
    append(this.pathDataByBorder, style.borderInlineEnd, `M${right} ${top}V${bottom}`);
    append(this.pathDataByBorder, style.diagonalDown, `M${left} ${top}L${right} ${bottom}`);
    append(this.pathDataByBorder, style.diagonalUp, `M${left} ${bottom}L${right} ${top}`);
  }

  createSvg(size: Size, isRightToLeft: boolean): SVGElement {
    const svg = createSvgElement('svg');
    applyStyle(svg, {
      ...toSizeStyle(size),
      position: 'absolute',
      overflow: 'visible',
      fill: 'none',
      transform: isRightToLeft ? 'scaleX(-1)' : '',
    });
    for (const [fill, pathData] of this.pathDataByFill) {
      svg.append(createSvgElement('path', { d: pathData, fill }));
    }
    for (const [border, pathData] of this.pathDataByBorder) {
      svg.append(...createBorderPaths(border, pathData));
    }
    return svg;
  }
}
