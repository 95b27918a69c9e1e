import type { PDFDict } from '@cantoo/pdf-lib';

import { readNameTreeEntries } from '../../pdf/copier/keyedTrees';
import { deleteEntries } from '../../pdf/deleteEntries';
import { lookupDict, lookupName } from '../../pdf/lookups';
import { EXTERNAL_LINK_TYPES, filterActions, TRIGGERS_KEY } from './filterActions';
import { removeXfa } from './removeXfa';
import type { SanitizeJob } from './SanitizeJob';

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

function isNavigation(type: string): boolean {
  return type === 'GoTo' || EXTERNAL_LINK_TYPES.has(type);
}
