import { PDFArray, PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';
import { intersection } from 'es-toolkit';

import {
  lookupArray,
  lookupDict,
  lookupDicts,
  lookupItems,
  lookupName,
  lookupValue,
} from '../../pdf/lookups';

const MAX_EXPRESSION_DEPTH = 32;

/** Tells what a viewer shows when it opens a document with layers (ISO 32000-2, 8.11). */
export class LayerVisibility {
  private readonly listedGroups: Set<PDFDict>;
  private readonly intents: string[];
  private readonly isOnByDefault: boolean;
  private readonly statesByGroup = new Map<PDFDict, boolean>();
  private readonly automaticGroups: Set<PDFDict>;
  private readonly resultsByExpression = new Map<PDFArray, boolean>();

  /** `properties` is the catalog's /OCProperties. */
  constructor(properties: PDFDict) {
    const configuration = lookupDict(properties, 'D');
    this.listedGroups = new Set(lookupDicts(properties, 'OCGs'));
    this.intents = readIntents(configuration);
    this.isOnByDefault = lookupName(configuration, 'BaseState') !== 'OFF';
    lookupDicts(configuration, 'ON').forEach((group) => this.statesByGroup.set(group, true));
    lookupDicts(configuration, 'OFF').forEach((group) => this.statesByGroup.set(group, false));
    this.automaticGroups = new Set(
      lookupDicts(configuration, 'AS')
        .filter((application) => lookupName(application, 'Event') === 'View')
        .flatMap((application) => lookupDicts(application, 'OCGs')),
    );
  }

  /** Takes a group, a membership dictionary or, for content that is on no layer, `undefined`. */
  isVisible(layer: PDFDict | undefined): boolean {
    if (!layer) {
      return true;
    }
    return lookupName(layer, 'Type') === 'OCMD'
      ? this.evaluateMembership(layer)
      : this.isGroupOn(layer);
  }

  private isGroupOn(group: PDFDict): boolean {
    const intents = readIntents(group);
    const hasCurrentIntent =
      [...intents, ...this.intents].includes('All') ||
      intersection(intents, this.intents).length > 0;
    if (!this.listedGroups.has(group) || !hasCurrentIntent) {
      // Viewers ignore such a group.
      return true;
    }
    const viewState = lookupName(lookupDict(lookupDict(group, 'Usage'), 'View'), 'ViewState');
    if (viewState === 'OFF') {
      return false;
    }
    if (viewState === 'ON' && this.automaticGroups.has(group)) {
      return true;
    }
    return this.statesByGroup.get(group) ?? this.isOnByDefault;
  }

  private evaluateMembership(membership: PDFDict): boolean {
    const expression = lookupArray(membership, 'VE');
    if (expression) {
      return this.evaluateExpression(expression, 0);
    }
    const states = lookupDicts(membership, 'OCGs').map((group) => this.isGroupOn(group));
    if (states.length === 0) {
      return true;
    }
    switch (lookupName(membership, 'P')) {
      case 'AllOn':
        return !states.includes(false);
      case 'AnyOff':
        return states.includes(false);
      case 'AllOff':
        return !states.includes(true);
      default:
        return states.includes(true);
    }
  }

  private evaluateExpression(expression: PDFObject | undefined, depth: number): boolean {
    if (!(expression instanceof PDFArray) || depth > MAX_EXPRESSION_DEPTH) {
      return expression instanceof PDFDict ? this.isGroupOn(expression) : true;
    }
    let result = this.resultsByExpression.get(expression);
    if (result === undefined) {
      const [operator, ...operands] = expression.asArray();
      const states = operands.map((_operand, index) =>
        this.evaluateExpression(expression.lookup(index + 1), depth + 1),
      );
      if (operator === PDFName.of('Not')) {
        result = states.includes(false);
      } else {
        result = operator === PDFName.of('Or') ? states.includes(true) : !states.includes(false);
      }
      this.resultsByExpression.set(expression, result);
    }
    return result;
  }
}

function readIntents(dict: PDFDict | undefined): string[] {
  const names = lookupItems(dict, 'Intent').filter((item) => item instanceof PDFName);
  return lookupValue(dict, 'Intent') ? names.map((name) => name.decodeText()) : ['View'];
}
