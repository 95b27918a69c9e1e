import type { Size } from '../../../../src/core/geometry/shapes';
import { applyStyle } from '../html/elements';
import type { Theme } from '../package/readTheme';
import { EMU_PER_PX } from '../package/units';
import { createXmlElement } from '../package/xml';
import type { RenderContext } from '../RenderContext';
import type { ReadChartCells } from './charts/normalizeChart';
import { drawSlide } from './drawSlide';
import { PresentationBuilder } from './PresentationBuilder';
import { createRelationship } from './relationships';
import { writeShapeRect } from './shapeTransform';

interface ShapeSource {
  /** A `sp`, `cxnSp`, `pic`, `grpSp` or `graphicFrame` element. */
  shape: Element;
  size: Size;
  /** The part whose relationships the shape uses. */
  partPath: string;
  theme: Theme;
  readChartCells?: ReadChartCells;
}

const LAYOUT_PATH = 'shape/layout.xml';
const MASTER_PATH = 'shape/master.xml';
const THEME_PATH = 'shape/theme.xml';
const EMPTY_SHAPE_TREE = '<cSld><spTree/></cSld>';
const COLOR_MAP = '<clrMap bg1="lt1" tx1="dk1" bg2="lt2" tx2="dk2"/>';

/** Draws a shape, picture, chart or diagram of a document or sheet as a slide of its own size. */
export async function drawShape(source: ShapeSource, context: RenderContext): Promise<HTMLElement> {
  const { size, partPath, theme } = source;
  const rect = { x: 0, y: 0, width: size.width * EMU_PER_PX, height: size.height * EMU_PER_PX };
  const slide = createXmlElement(`<sld>${EMPTY_SHAPE_TREE}</sld>`);
  const shape = slide.ownerDocument.importNode(source.shape, true);
  // Documents and sheets position a shape by its anchor, whatever its own transform says.
  writeShapeRect(shape, rect);
  slide.querySelector('spTree')?.append(shape);

  const builder = new PresentationBuilder(context, source.readChartCells);
  const master = createXmlElement(`<sldMaster>${EMPTY_SHAPE_TREE}${COLOR_MAP}</sldMaster>`);
  const layout = createXmlElement(`<sldLayout>${EMPTY_SHAPE_TREE}</sldLayout>`);
  builder.addTheme(THEME_PATH, theme.xml);
  await builder.addSlide('slideMaster', MASTER_PATH, master, [
    createRelationship('theme', THEME_PATH),
  ]);
  await builder.addSlide('slideLayout', LAYOUT_PATH, layout, [
    createRelationship('slideMaster', MASTER_PATH),
  ]);
  await builder.addSlide('slide', partPath, slide, [
    createRelationship('slideLayout', LAYOUT_PATH),
  ]);
  const presentation = builder.build(
    `<presentation><sldSz cx="${rect.width}" cy="${rect.height}"/></presentation>`,
    [createRelationship('slide', partPath)],
  );

  const element = await drawSlide(
    presentation,
    presentation.slides[0],
    builder,
    context.layoutRoot,
  );
  applyStyle(element, { background: 'none', overflow: 'visible', direction: 'ltr' });
  return element;
}
