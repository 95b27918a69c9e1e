import { memoize } from 'es-toolkit';

import { StyleClasses } from '../html/StyleClasses';
import { readTheme } from '../package/readTheme';
import {
  getBoolean,
  getChild,
  getChildren,
  getRelationshipId,
  getString,
  resolveAlternateContent,
} from '../package/xml';
import type { RenderContext } from '../RenderContext';
import { readTextRuns } from './readCell';
import { readLargePart } from './readLargePart';
import { readSheet } from './readSheet';
import type { Sheet, TextRun } from './Sheet';
import { Palette } from './styles/Palette';
import { readStyles } from './styles/readStyles';
import type { Workbook } from './Workbook';

function readSharedStrings(context: RenderContext, palette: Palette): TextRun[][] {
  const { officePackage, mainPartPath } = context;
  const sharedStrings: TextRun[][] = [];
  for (const partPath of officePackage.findRelatedPaths(mainPartPath, 'sharedStrings')) {
    readLargePart(officePackage, partPath, 'si', (item) =>
      sharedStrings.push(readTextRuns(item, palette)),
    );
  }
  return sharedStrings;
}

function readSheetByName(name: string, workbook: Workbook): Sheet | undefined {
  const { root, officePackage, mainPartPath } = workbook;
  const entry = getChildren(getChild(root, 'sheets')).find(
    (candidate) => getString(candidate, 'name') === name,
  );
  const relationships = officePackage.getRelationships(mainPartPath);
  const partPath = relationships.get(getRelationshipId(entry) ?? '')?.target ?? '';
  return entry && readSheet(name, partPath, workbook);
}

export function readWorkbook(root: Element, context: RenderContext): Workbook {
  const styleSheet = context.officePackage.readRelatedXml(context.mainPartPath, 'styles');
  if (styleSheet) {
    resolveAlternateContent(styleSheet, () => false);
  }
  const theme = readTheme(context);
  const palette = new Palette(styleSheet, theme);
  const workbook: Workbook = {
    ...context,
    ...readStyles(styleSheet, palette),
    root,
    styleSheet,
    theme,
    palette,
    sharedStrings: readSharedStrings(context, palette),
    usesEpoch1904: getBoolean(getChild(root, 'workbookPr'), 'date1904') ?? false,
    styleClasses: new StyleClasses(context.pageWriter),
    findSheet: memoize((name: string) => readSheetByName(name, workbook)),
  };
  return workbook;
}
