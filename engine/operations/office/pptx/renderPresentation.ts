import { drawSlide } from '../drawing/drawSlide';
import { PresentationBuilder } from '../drawing/PresentationBuilder';
import { getChild, getChildren, getRelationshipId } from '../package/xml';
import type { RenderContext } from '../RenderContext';

/** Adds a slide with the layout, master and theme that it inherits from. */
async function addSlideParts(
  builder: PresentationBuilder,
  slidePath: string,
  { officePackage }: RenderContext,
): Promise<void> {
  await builder.addSlide('slide', slidePath, officePackage.readXml(slidePath));
  let partPath = slidePath;
  for (const kind of ['slideLayout', 'slideMaster'] as const) {
    [partPath = ''] = officePackage.findRelatedPaths(partPath, kind);
    if (!partPath || builder.hasSlide(kind, partPath)) {
      return;
    }
    await builder.addSlide(kind, partPath, officePackage.readXml(partPath));
  }
  for (const themePath of officePackage.findRelatedPaths(partPath, 'theme')) {
    builder.addTheme(themePath, officePackage.readText(themePath));
  }
}

/** Writes one page per visible slide, at the slide's size. */
export async function renderPresentation(root: Element, context: RenderContext): Promise<void> {
  const { officePackage, mainPartPath } = context;
  const relationships = officePackage.getRelationships(mainPartPath);
  const builder = new PresentationBuilder(context);
  for (const slideId of getChildren(getChild(root, 'sldIdLst'))) {
    const slidePath = relationships.get(getRelationshipId(slideId) ?? '')?.target ?? '';
    await addSlideParts(builder, slidePath, context);
  }
  const tableStylesPath = officePackage.findRelatedPaths(mainPartPath, 'tableStyles').at(0);
  const presentation = builder.build(
    officePackage.readText(mainPartPath),
    relationships.values(),
    tableStylesPath && officePackage.readText(tableStylesPath),
  );

  const visibleSlides = presentation.slides.filter((slide) => !slide.hidden);
  for (const [slideIndex, slide] of visibleSlides.entries()) {
    const element = await drawSlide(presentation, slide, builder, context.layoutRoot);
    await context.pageWriter.writePage(element, presentation);
    context.reportProgress((slideIndex + 1) / visibleSlides.length);
  }
}
