import {
  getBoolean,
  getChild,
  getChildren,
  getString,
  type OptionalElement,
} from '../../package/xml';
import { mergeProperties, readProperties, type Properties } from './properties';

type PropertyGroup = 'pPr' | 'rPr' | 'tblPr' | 'tcPr';

/** The styles part, with `basedOn` chains resolved. */
export class StyleSheet {
  readonly paragraphDefaults: Properties;
  readonly runDefaults: Properties;
  private readonly stylesById = new Map<string, Element>();
  private readonly defaultIdsByType = new Map<string, string>();
  private readonly propertiesByKey = new Map<string, Properties>();

  constructor(root: OptionalElement) {
    this.paragraphDefaults = readProperties(getChild(root, 'docDefaults', 'pPrDefault', 'pPr'));
    this.runDefaults = readProperties(getChild(root, 'docDefaults', 'rPrDefault', 'rPr'));
    for (const style of getChildren(root, 'style')) {
      const styleId = getString(style, 'styleId') ?? '';
      this.stylesById.set(styleId, style);
      if (getBoolean(style, 'default')) {
        this.defaultIdsByType.set(getString(style, 'type') ?? '', styleId);
      }
    }
  }

  /** Returns `styleId` if that style exists, and otherwise the id of the type's default. */
  resolveStyleId(type: 'paragraph' | 'table', styleId = ''): string {
    return this.stylesById.has(styleId) ? styleId : (this.defaultIdsByType.get(type) ?? '');
  }

  /** `region` selects the conditional formatting of a table style, such as "firstRow". */
  getProperties(styleId: string | undefined, group: PropertyGroup, region?: string): Properties {
    const key = `${styleId}/${group}/${region}`;
    let properties = this.propertiesByKey.get(key);
    if (!properties) {
      const layers = this.getInheritanceChain(styleId).map((style) => {
        const owner = region
          ? getChildren(style, 'tblStylePr').find(
              (element) => getString(element, 'type') === region,
            )
          : style;
        return readProperties(getChild(owner, group));
      });
      properties = mergeProperties(...layers);
      this.propertiesByKey.set(key, properties);
    }
    return properties;
  }

  private getInheritanceChain(styleId: string | undefined): Element[] {
    const chain: Element[] = [];
    let style = styleId ? this.stylesById.get(styleId) : undefined;
    while (style && !chain.includes(style)) {
      chain.unshift(style);
      style = this.stylesById.get(getString(getChild(style, 'basedOn'), 'val') ?? '');
    }
    return chain;
  }
}
