import { PDFDict, PDFName } from '@cantoo/pdf-lib';

import { deleteEntries } from '../../pdf/deleteEntries';
import { lookupDicts, lookupName } from '../../pdf/lookups';

export const EXTERNAL_LINK_TYPES = new Set(['URI', 'GoToR', 'GoToE']);
// ISO 32000-2, 12.6. /PA is the address that a link had on the web, and /NA belongs to slides.
const ACTION_KEYS = ['A', 'PA', 'NA', 'OpenAction'].map((key) => PDFName.of(key));
export const TRIGGERS_KEY = PDFName.of('AA');

/** Returns the actions that it removed. An event, not a tap, starts a triggered action. */
export function filterActions(
  dict: PDFDict,
  isKept: (type: string, isTriggered: boolean) => boolean,
): PDFDict[] {
  const removedActions = ACTION_KEYS.filter((key) => dict.has(key)).flatMap((key) =>
    filterSequence(dict, key, (type) => isKept(type, false)),
  );
  const triggers = dict.lookup(TRIGGERS_KEY);
  if (!(triggers instanceof PDFDict)) {
    return removedActions;
  }
  return removedActions.concat(
    triggers.keys().flatMap((key) => filterSequence(triggers, key, (type) => isKept(type, true))),
  );
}

/** Filters the action at `key` together with those that follow it through /Next. */
function filterSequence(dict: PDFDict, key: PDFName, isKept: (type: string) => boolean): PDFDict[] {
  const firstAction = dict.lookup(key);
  // The /A of a structure element holds attributes, which have no /S.
  if (!(firstAction instanceof PDFDict) || lookupName(firstAction, 'S') === undefined) {
    return [];
  }
  const actions = new Set([firstAction]);
  const keptActions: PDFDict[] = [];
  const removedActions: PDFDict[] = [];
  for (const action of actions) {
    lookupDicts(action, 'Next').forEach((nextAction) => actions.add(nextAction));
    (isKept(lookupName(action, 'S') ?? '') ? keptActions : removedActions).push(action);
  }
  if (keptActions.length === 0) {
    dict.delete(key);
  } else if (removedActions.length > 0) {
    dict.set(key, chainActions(keptActions));
  }
  return removedActions;
}

function chainActions(actions: PDFDict[]): PDFDict {
  const copies = actions.map((action) => action.clone());
  copies.forEach((copy) => deleteEntries(copy, ['Next']));
  const [firstAction, ...nextActions] = copies;
  if (nextActions.length > 0) {
    firstAction.set(PDFName.of('Next'), firstAction.context.obj(nextActions));
  }
  return firstAction;
}
