/** VML is the drawing format before DrawingML. Office still writes it for controls and previews. */
import type { OfficePackage } from './OfficePackage';
import { PX_PER_UNIT } from './units';
import { getChild, getDescendants, getString, parseNumber, parseXml } from './xml';

export interface VmlShape {
  element: Element;
  partPath: string;
  /** The relationship id of the shape's picture. */
  pictureId: string | undefined;
}

/** Parses the CSS-like `style` attribute of a VML element. */
export function readVmlStyle(element: Element): Partial<Record<string, string>> {
  const declarations = (getString(element, 'style') ?? '').split(';');
  return Object.fromEntries(
    declarations.map((declaration) => declaration.split(':').map((part) => part.trim())),
  );
}

/** A length without a unit is in pixels or, inside a group, in the group's coordinates. */
export function parseVmlLength(length = ''): number {
  return (parseNumber(length) ?? 0) * (PX_PER_UNIT[length.slice(-2)] ?? 1);
}

/** Returns the shapes in the VML parts of a sheet or slide. */
export function readVmlShapes(officePackage: OfficePackage, ownerPath: string): VmlShape[] {
  return officePackage.findRelatedPaths(ownerPath, 'vmlDrawing').flatMap((partPath) => {
    // Office writes HTML line breaks and conditional comments into these parts.
    const root = parseXml(
      officePackage.readText(partPath).replace(/<br>|<!\[(if|endif)[^\]]*\]>/g, ' '),
    );
    return getDescendants(root, 'shape').map((element) => ({
      element,
      partPath,
      pictureId: getString(getChild(element, 'imagedata'), 'o:relid'),
    }));
  });
}
