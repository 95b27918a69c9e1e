import { buildPresentation, type PptxFiles, type PresentationData } from '@aiden0z/pptx-renderer';

import type { OmissionKind } from '../../../../src/core/operations/convertOfficeDocument';
import { getOmissionUrl } from '../html/omissions';
import { getRelationshipsPath, type Relationship } from '../package/OfficePackage';
import { readVmlShapes } from '../package/vml';
import {
  createXmlElement,
  getChild,
  getChildren,
  getDescendants,
  getNumber,
  getRelationshipAttributes,
  getRelationshipId,
  getString,
  serializeXml,
} from '../package/xml';
import type { RenderContext } from '../RenderContext';
import { insertChartAnnotations, insertChartCaption } from './charts/chartAnnotations';
import { canDrawChart, hasUndrawnDetails } from './charts/chartSupport';
import { expandTrendlines } from './charts/expandTrendlines';
import { normalizeChart, type ReadChartCells } from './charts/normalizeChart';
import { createTextShape } from './createTextShape';
import { normalizeShapes } from './normalizeShapes';
import {
  createRelationship,
  RELATIONSHIPS_NAMESPACE,
  serializeRelationships,
} from './relationships';
import { readShapeRect, writeShapeRect } from './shapeTransform';

type SlideKind = 'slide' | 'slideLayout' | 'slideMaster';

const DIAGRAM_TEXT_SIZE_PT = 16;
const FULL_SCALE = 100_000;
// The renderer finds these by type, not through an attribute.
const IMPLICIT_RELATIONSHIP_TYPES = ['slideLayout', 'slideMaster', 'theme', 'diagramDrawing'];

/** Assembles the input of @aiden0z/pptx-renderer from parts that it can draw without loss. */
export class PresentationBuilder {
  /** The renderer's media cache. Filled here, so that it decodes no picture itself. */
  readonly urlsByMediaPath = new Map<string, string>();
  /** The XML of the drawable charts, in document order. */
  readonly chartsBySlidePath = new Map<string, Element[]>();
  private readonly pictureRelationships: Relationship[] = [];
  private readonly context: RenderContext;
  private readonly readChartCells: ReadChartCells | undefined;
  private readonly files: PptxFiles = {
    contentTypes: '',
    presentation: '',
    presentationRels: '',
    slides: new Map(),
    slideRels: new Map(),
    slideLayouts: new Map(),
    slideLayoutRels: new Map(),
    slideMasters: new Map(),
    slideMasterRels: new Map(),
    themes: new Map(),
    media: new Map(),
    charts: new Map(),
    chartRels: new Map(),
    chartStyles: new Map(),
    chartColors: new Map(),
    diagramDrawings: new Map(),
  };

  constructor(context: RenderContext, readChartCells?: ReadChartCells) {
    this.context = context;
    this.readChartCells = readChartCells;
  }

  addTheme(themePath: string, xml: string): void {
    this.files.themes.set(themePath, xml);
  }

  hasSlide(kind: SlideKind, partPath: string): boolean {
    return this.files[`${kind}s`].has(partPath);
  }

  /** Adds `root`, which it modifies, and what it references through the part at `partPath`. */
  async addSlide(
    kind: SlideKind,
    partPath: string,
    root: Element,
    extraRelationships: Relationship[] = [],
  ): Promise<void> {
    insertChartAnnotations(root, partPath, this.context.officePackage);
    normalizeShapes(root);
    const firstPictureIndex = this.pictureRelationships.length;
    await this.linkPictures(root, partPath);
    for (const frame of getDescendants(root, 'graphicFrame')) {
      const replacementUrl = await this.addGraphic(frame, partPath);
      if (replacementUrl) {
        frame.replaceWith(this.createPicture(frame, replacementUrl));
      }
    }

    const relationships = [
      ...extraRelationships,
      ...this.pictureRelationships.slice(firstPictureIndex),
    ];
    const xml = serializeXml(root);
    for (const relationship of this.context.officePackage.getRelationships(partPath).values()) {
      if (
        IMPLICIT_RELATIONSHIP_TYPES.includes(relationship.type) ||
        xml.includes(`"${relationship.id}"`)
      ) {
        relationships.push(relationship);
      }
    }
    this.files[`${kind}s`].set(partPath, xml);
    this.files[`${kind}Rels`].set(
      getRelationshipsPath(partPath),
      serializeRelationships(relationships),
    );
  }

  build(
    presentationXml: string,
    relationships: Iterable<Relationship>,
    tableStyles?: string,
  ): PresentationData {
    const presentationRels = serializeRelationships(relationships);
    return buildPresentation({
      ...this.files,
      presentation: presentationXml,
      presentationRels,
      tableStyles,
    });
  }

  /** Adds the parts of a frame's content, or returns the URL of the picture that replaces it. */
  private async addGraphic(frame: Element, partPath: string): Promise<string | undefined> {
    const content = getChild(frame, 'graphic', 'graphicData')?.firstElementChild;
    const omitUnless = (isAdded: boolean, kind: OmissionKind): string | undefined =>
      isAdded ? undefined : getOmissionUrl(kind);
    switch (content?.localName) {
      case 'tbl':
        return undefined;
      case 'chart':
        return omitUnless(this.addChart(frame, content, partPath), 'chart');
      case 'relIds':
        return omitUnless(await this.addDiagram(frame, content, partPath), 'diagram');
      default:
        return (
          (await this.findLegacyPreviewUrl(getString(content, 'spid'), partPath)) ??
          getOmissionUrl('object')
        );
    }
  }

  private addChart(frame: Element, reference: Element, partPath: string): boolean {
    const { officePackage } = this.context;
    const chartPath = officePackage.findTargetPath(partPath, getRelationshipId(reference));
    if (!chartPath) {
      return false;
    }
    const chart = officePackage.readXml(chartPath);
    normalizeChart(chart, this.readChartCells);
    if (!canDrawChart(chart)) {
      return false;
    }
    insertChartCaption(frame, expandTrendlines(chart));
    if (hasUndrawnDetails(chart)) {
      frame.after(this.createPicture(frame, getOmissionUrl('chartDetail')));
    }
    this.chartsBySlidePath.set(partPath, [...(this.chartsBySlidePath.get(partPath) ?? []), chart]);
    this.files.charts.set(chartPath, serializeXml(chart));
    this.files.chartRels?.set(
      getRelationshipsPath(chartPath),
      serializeRelationships(officePackage.getRelationships(chartPath).values()),
    );
    const { themes, chartStyles, chartColors } = this.files;
    for (const [type, xmlByPath] of Object.entries({
      themeOverride: themes,
      chartStyle: chartStyles,
      chartColorStyle: chartColors,
    })) {
      for (const relatedPath of officePackage.findRelatedPaths(chartPath, type)) {
        xmlByPath.set(relatedPath, officePackage.readText(relatedPath));
      }
    }
    return true;
  }

  /** SmartArt is drawn from the shapes that Office 2010 and later save beside its data. */
  private async addDiagram(frame: Element, reference: Element, partPath: string): Promise<boolean> {
    const { officePackage } = this.context;
    const dataPath = officePackage.findTargetPath(partPath, getRelationshipId(reference, 'dm'));
    const data = dataPath ? officePackage.readXml(dataPath) : undefined;
    const drawingPath = officePackage.findTargetPath(
      partPath,
      getString(data?.querySelector('dataModelExt'), 'relId'),
    );
    const drawing = drawingPath ? officePackage.readXml(drawingPath) : undefined;
    if (!drawingPath || !drawing?.querySelector('sp')) {
      // The diagram's text is still listed inside its frame.
      const lines = getDescendants(data, 'pt > t > p').map(({ textContent }) => textContent);
      const list = createTextShape(
        lines.filter(Boolean).map((line) => `• ${line}`),
        DIAGRAM_TEXT_SIZE_PT,
      );
      writeShapeRect(list, readShapeRect(frame));
      frame.after(list);
      return false;
    }
    normalizeShapes(drawing);
    await this.linkPictures(drawing, drawingPath);
    this.files.diagramDrawings.set(drawingPath, serializeXml(drawing));
    return true;
  }

  /** PowerPoint 2007 keeps the preview of an embedded object in a VML part. */
  private async findLegacyPreviewUrl(
    shapeId: string | undefined,
    partPath: string,
  ): Promise<string | undefined> {
    const { officePackage, pictureStore } = this.context;
    const shape = readVmlShapes(officePackage, partPath).find(
      ({ element }) => shapeId && [element.id, getString(element, 'o:spid')].includes(shapeId),
    );
    return shape?.pictureId && pictureStore.getUrl(shape.partPath, shape.pictureId);
  }

  /** Returns a picture with the position and size of `frame`. */
  private createPicture(frame: Element, url: string): Element {
    const transform = getChildren(getChild(frame, 'xfrm')).map(serializeXml).join('');
    const picture = createXmlElement(
      `<pic><blipFill><stretch/></blipFill><spPr><xfrm>${transform}</xfrm></spPr></pic>`,
    );
    const blip = createXmlElement('<blip/>');
    picture.firstElementChild?.prepend(blip);
    this.linkPicture(blip, url);
    return picture;
  }

  private async linkPictures(root: Element, partPath: string): Promise<void> {
    for (const blip of getDescendants(root, 'blip')) {
      const relationshipId =
        getRelationshipId(blip, 'embed') ??
        getRelationshipId(blip.querySelector('svgBlip'), 'embed');
      if (relationshipId || getRelationshipId(blip, 'link')) {
        const { pictureStore } = this.context;
        const url = await pictureStore.getUrl(partPath, relationshipId);
        // The renderer stretches the picture fill of a shape even where it is tiled.
        const tile = getChild(blip.closest('spPr > blipFill'), 'tile');
        const tileScale = (getNumber(tile, 'sx') ?? FULL_SCALE) / FULL_SCALE;
        this.linkPicture(blip, tile ? await pictureStore.createTiledUrl(url, tileScale) : url);
      }
    }
  }

  private linkPicture(blip: Element, url: string): void {
    const mediaPath = `ppt/media/picture-${this.urlsByMediaPath.size}.png`;
    this.urlsByMediaPath.set(mediaPath, url);
    this.files.media.set(mediaPath, new Uint8Array());
    for (const attribute of getRelationshipAttributes(blip)) {
      blip.removeAttributeNode(attribute);
    }
    getChild(blip, 'extLst')?.remove();
    blip.setAttributeNS(RELATIONSHIPS_NAMESPACE, 'picture:embed', mediaPath);
    this.pictureRelationships.push(createRelationship('image', mediaPath));
  }
}
