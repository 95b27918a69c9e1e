import { PDFDict, PDFName } from '@cantoo/pdf-lib';

import { readNameTreeEntries } from '../../pdf/copier/keyedTrees';
import { deleteEntries } from '../../pdf/deleteEntries';
import { lookupDict, lookupDicts, lookupName, lookupText } from '../../pdf/lookups';
import { convertToStamp, removeAnnotations } from '../../pdf/removal/removeAnnotations';
import { drawLinkBorder } from './drawLinkBorder';
import type { SanitizeJob } from './SanitizeJob';

const EXTERNAL_LINK_TYPES = new Set(['URI', 'GoToR', 'GoToE']);
// ISO 32000-2, 12.6. /PA is the address that a link had on the web, and /NA belongs to slides.
const ACTION_KEYS = ['A', 'PA', 'NA', 'OpenAction'].map((key) => PDFName.of(key));
const TRIGGERS_KEY = PDFName.of('AA');

/** Removes link annotations, and the addresses behind bookmarks and buttons. */
export function removeLinks(job: SanitizeJob): void {
  const { document, dicts, log, addFinding } = job;
  deleteEntries(document.catalog, ['URI']);
  const dictsWithAddress = new Set<PDFDict>();
  for (const dict of dicts) {
    for (const action of filterActions(dict, (type) => !EXTERNAL_LINK_TYPES.has(type))) {
      addFinding('link', lookupText(action, 'URI'));
      dictsWithAddress.add(dict);
    }
  }
  for (const page of document.getPages()) {
    for (const link of lookupDicts(page.node, 'Annots').filter(isLink)) {
      if (!dictsWithAddress.has(link)) {
        addFinding('link');
      }
      if (!lookupDict(link, 'AP')) {
        drawLinkBorder(link);
      }
      // What a link shows is visible content, and stays.
      if (lookupDict(link, 'AP')) {
        convertToStamp(link, page, log);
      }
    }
    removeAnnotations(page, isLink, log);
  }
}

/** Removes every action except those that follow a link or a bookmark when the user taps it. */
export function removeScripts(job: SanitizeJob): void {
  const { catalog } = job.document;
  const reportAction = (action: PDFDict): void =>
    job.addFinding(lookupName(action, 'S') === 'JavaScript' ? 'script' : 'action');

  const names = lookupDict(catalog, 'Names');
  readNameTreeEntries(lookupDict(names, 'JavaScript')).forEach(() => job.addFinding('script'));
  deleteEntries(names, ['JavaScript']);
  removeXfa(job);
  filterActions(catalog, () => false).forEach(reportAction);
  deleteEntries(catalog, ['OpenAction']);
  for (const dict of job.dicts) {
    filterActions(dict, (type, isTriggered) => !isTriggered && isNavigation(type)).forEach(
      reportAction,
    );
    dict.delete(TRIGGERS_KEY);
  }
  for (const { dict } of job.streams) {
    // The script of a 3D model.
    if (deleteEntries(dict, ['OnInstantiate']) > 0) {
      job.addFinding('script');
    }
  }
}

/** XFA is a second definition of a form, with scripts and data that the pages need not show. */
export function removeXfa({ document: { catalog }, addFinding }: SanitizeJob): void {
  if (deleteEntries(lookupDict(catalog, 'AcroForm'), ['XFA']) > 0) {
    deleteEntries(catalog, ['NeedsRendering']);
    addFinding('xfa');
  }
}

function isLink(annotation: PDFDict): boolean {
  return lookupName(annotation, 'Subtype') === 'Link';
}

function isNavigation(type: string): boolean {
  return type === 'GoTo' || EXTERNAL_LINK_TYPES.has(type);
}

/** Returns the actions that it removed. An event, not a tap, starts a triggered action. */
function filterActions(
  dict: PDFDict,
  isKept: (type: string, isTriggered: boolean) => boolean,
): PDFDict[] {
  const removedActions = ACTION_KEYS.flatMap((key) =>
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
