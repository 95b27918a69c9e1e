import { PDFName, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { lookupDict, lookupName } from '../lookups';
import type { ObjectCopier } from './ObjectCopier';

const CONFIGURATION_LIST_KEYS = ['ON', 'Order', 'RBGroups', 'Locked', 'AS'];
const CONFIGURATION_VALUE_KEYS = ['Name', 'Creator', 'Intent', 'ListMode'];

/** Joins the sources' layers with their visibility. Call it after the pages have been flushed. */
export function copyLayers(catalog: PDFDict, allCopiers: ObjectCopier[]): void {
  const copiers = allCopiers.filter(getProperties);
  for (const copier of copiers.filter(({ hasAllPages }) => !hasAllPages)) {
    copier.setExcludedObjects(copier.source.layers);
  }
  const joinLists = (getDict: typeof getProperties, key: string): PDFObject[] | undefined => {
    const items = copiers.flatMap((copier) => copyList(copier, getDict(copier), key));
    return items.length > 0 ? items : undefined;
  };
  const layers = joinLists(getProperties, 'OCGs');
  if (!layers) {
    return;
  }
  const configuration = {
    ...copiers[0].copyEntries(getConfiguration(copiers[0]), CONFIGURATION_VALUE_KEYS),
    ...Object.fromEntries(
      CONFIGURATION_LIST_KEYS.map((key) => [key, joinLists(getConfiguration, key)]),
    ),
    OFF: copiers.flatMap(copyHiddenLayers),
  };
  const properties = {
    OCGs: layers,
    D: configuration,
    Configs: joinLists(getProperties, 'Configs'),
  };
  catalog.set(PDFName.of('OCProperties'), catalog.context.obj(properties));
}

/** Leaves out the items, such as a heading, that have only layers of unselected pages. */
function copyList(copier: ObjectCopier, dict: PDFDict | undefined, key: string): PDFObject[] {
  return copier.hasAllPages || key === 'Configs'
    ? copier.copyItems(dict, key)
    : copier.copyItemsWith(dict, key, copier.findCopiedObjects(copier.source.layers));
}

function getProperties({ source }: ObjectCopier): PDFDict | undefined {
  return lookupDict(source.catalog, 'OCProperties');
}

function getConfiguration(copier: ObjectCopier): PDFDict | undefined {
  return lookupDict(getProperties(copier), 'D');
}

/** The sources' base states can differ, so the joined configuration lists each hidden layer. */
function copyHiddenLayers(copier: ObjectCopier): PDFObject[] {
  const configuration = getConfiguration(copier);
  if (lookupName(configuration, 'BaseState') !== 'OFF') {
    return copyList(copier, configuration, 'OFF');
  }
  const visibleLayers = new Set(copyList(copier, configuration, 'ON'));
  return copyList(copier, getProperties(copier), 'OCGs').filter(
    (layer) => !visibleLayers.has(layer),
  );
}
