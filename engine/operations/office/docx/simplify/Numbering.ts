import { clamp } from 'es-toolkit';

import {
  getChild,
  getChildren,
  getNumber,
  getString,
  parseNumber,
  type OptionalElement,
} from '../../package/xml';
import { formatOrdinal } from '../formatOrdinal';
import { isEnabled, readProperties, type Properties } from './properties';
import type { StyleSheet } from './StyleSheet';

export interface ListLabel {
  text: string;
  /** "tab", "space" or "nothing". */
  suffix: string;
  paragraphProperties: Properties;
  runProperties: Properties;
}

const MAX_LEVEL_INDEX = 8;

function findLevel(
  parent: OptionalElement,
  localName: string,
  levelIndex: number,
): Element | undefined {
  return getChildren(parent, localName).find((level) => getNumber(level, 'ilvl') === levelIndex);
}

/** Counts list items in document order. CSS counters would restart on every printed page. */
export class Numbering {
  private readonly styleSheet: StyleSheet;
  private readonly listsById: Map<string | undefined, Element>;
  private readonly definitionsById: Map<string | undefined, Element>;
  // Lists that share a definition continue each other's numbers.
  private readonly countersByDefinition = new Map<Element, (number | undefined)[]>();
  private readonly appliedStartOverrides = new Set<Element>();

  constructor(root: OptionalElement, styleSheet: StyleSheet) {
    this.styleSheet = styleSheet;
    this.listsById = new Map(
      getChildren(root, 'num').map((list) => [getString(list, 'numId'), list]),
    );
    this.definitionsById = new Map(
      getChildren(root, 'abstractNum').map((definition) => [
        getString(definition, 'abstractNumId'),
        definition,
      ]),
    );
  }

  /** Advances the paragraph's list, if it is in one, and returns its label. */
  takeLabel(paragraphProperties: Properties): ListLabel | undefined {
    const list = this.listsById.get(paragraphProperties['numPr/numId']?.val);
    const definition = list && this.findDefinition(list);
    const levelIndex = clamp(
      parseNumber(paragraphProperties['numPr/ilvl']?.val) ?? 0,
      0,
      MAX_LEVEL_INDEX,
    );
    const getLevel = (index: number): Element | undefined =>
      getChild(findLevel(list, 'lvlOverride', index), 'lvl') ?? findLevel(definition, 'lvl', index);
    const getStart = (index: number): number =>
      getNumber(getChild(getLevel(index), 'start'), 'val') ?? 1;
    const level = getLevel(levelIndex);
    if (!definition || !level) {
      return undefined;
    }

    const previousCounters = this.countersByDefinition.get(definition) ?? [];
    const counters = Array.from(
      { length: levelIndex },
      (_, index) => previousCounters[index] ?? getStart(index),
    );
    const startOverride = getChild(findLevel(list, 'lvlOverride', levelIndex), 'startOverride');
    if (startOverride && !this.appliedStartOverrides.has(startOverride)) {
      this.appliedStartOverrides.add(startOverride);
      counters.push(getNumber(startOverride, 'val') ?? 1);
    } else {
      counters.push((previousCounters[levelIndex] ?? getStart(levelIndex) - 1) + 1);
    }
    this.countersByDefinition.set(definition, counters);

    const { lvlText, isLgl, suff } = readProperties(level);
    const text = (lvlText?.val ?? '').replace(/%([1-9])/g, (_, levelNumber: string) => {
      const index = Number(levelNumber) - 1;
      const format = isEnabled(isLgl)
        ? 'decimal'
        : getString(getChild(getLevel(index), 'numFmt'), 'val');
      return formatOrdinal(counters.at(index) ?? getStart(index), format);
    });
    return {
      text,
      suffix: suff?.val ?? 'tab',
      paragraphProperties: readProperties(getChild(level, 'pPr')),
      runProperties: readProperties(getChild(level, 'rPr')),
    };
  }

  private findDefinition(list: Element): Element | undefined {
    const getOwnDefinition = (owner: OptionalElement): Element | undefined =>
      this.definitionsById.get(getString(getChild(owner, 'abstractNumId'), 'val'));
    const definition = getOwnDefinition(list);
    const linkedStyleId = getString(getChild(definition, 'numStyleLink'), 'val');
    const linkedListId = this.styleSheet.getProperties(linkedStyleId, 'pPr')['numPr/numId']?.val;
    return getOwnDefinition(this.listsById.get(linkedListId)) ?? definition;
  }
}
