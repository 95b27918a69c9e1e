import type { Rect, Size } from '../../../../../src/core/geometry/shapes';
import { applyStyle, toSizeStyle, type Style } from '../../html/elements';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const DASH_ARRAYS: Partial<Record<string, string>> = { dotted: '1 1', dashed: '4 2' };

function createPath(attributes: Record<string, string>): SVGPathElement {
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  for (const [name, value] of Object.entries(attributes)) {
    path.setAttribute(name, value);
  }
  return path;
}

/** `border` is a CSS value such as "1px solid black". */
function createBorderPaths(border: string, pathData: string): SVGPathElement[] {
  const [width, lineStyle, ...colorParts] = border.split(' ');
  const dashArray = DASH_ARRAYS[lineStyle];
  const path = createPath({
    d: pathData,
    stroke: colorParts.join(' '),
    'stroke-width': width,
    ...(dashArray ? { 'stroke-dasharray': dashArray } : { 'stroke-linecap': 'square' }),
  });
  return lineStyle === 'double' ? [path, createPath({ d: pathData, stroke: 'white' })] : [path];
}

/** Collects fills and borders into one SVG path per style: far less to print than one box per cell. */
export class BoxPainter {
  private readonly pathDataByFill = new Map<string, string>();
  private readonly pathDataByBorder = new Map<string, string>();

  /** `style.background` must be a colour. */
  addBox(rect: Rect, style: Style): void {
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
  }

  createSvg(size: Size, isRightToLeft: boolean): SVGSVGElement {
    const svg = document.createElementNS(SVG_NAMESPACE, 'svg');
    applyStyle(svg, {
      ...toSizeStyle(size),
      position: 'absolute',
      overflow: 'visible',
      fill: 'none',
      transform: isRightToLeft ? 'scaleX(-1)' : '',
    });
    for (const [fill, pathData] of this.pathDataByFill) {
      svg.append(createPath({ d: pathData, fill }));
    }
    for (const [border, pathData] of this.pathDataByBorder) {
      svg.append(...createBorderPaths(border, pathData));
    }
    return svg;
  }
}
