import { createElement } from '../../html/elements';
import { getChild, getChildren, getNumber, getString, isToggleEnabled } from '../../package/xml';

export interface Field {
  instruction: string;
  /** Whether the instruction has ended, so that the following runs are the field's result. */
  isInResult: boolean;
  /** Holds the result of a field that depends on pagination. */
  pageField?: HTMLElement;
}

const PAGE_FIELD_PATTERN = /^\s*(PAGEREF|PAGE|NUMPAGES|SECTIONPAGES)\b\s*(\S*)/i;
const HYPERLINK_PATTERN = /^\s*HYPERLINK\s+(?:"?([^"\\\s][^"\s]*)"?)?\s*(?:\\l\s+"([^"]*)")?/i;

/** Returns the element that pagination fills, if `instruction` asks for a page number or count. */
export function createPageField(instruction: string): HTMLElement | undefined {
  const [, fieldName, bookmarkName] = PAGE_FIELD_PATTERN.exec(instruction) ?? [];
  if (!fieldName) {
    return undefined;
  }
  const element = createElement('span');
  Object.assign(element.dataset, { field: fieldName.toUpperCase(), bookmark: bookmarkName });
  return element;
}

export function getFieldHref({ instruction }: Field): string | undefined {
  const [, url = '', bookmarkName] = HYPERLINK_PATTERN.exec(instruction) ?? [];
  return bookmarkName ? `${url}#${bookmarkName}` : url || undefined;
}

/** Returns the text of a check box or drop-down form field, whose result runs are empty. */
export function getFormFieldText(fieldStart: Element): string {
  const checkBox = getChild(fieldStart, 'ffData', 'checkBox');
  if (checkBox) {
    return isToggleEnabled(getChild(checkBox, 'checked') ?? getChild(checkBox, 'default'))
      ? '☒'
      : '☐';
  }
  const dropDown = getChild(fieldStart, 'ffData', 'ddList');
  const selectedIndex = getNumber(getChild(dropDown, 'result'), 'val') ?? 0;
  return getString(getChildren(dropDown, 'listEntry').at(selectedIndex), 'val') ?? '';
}
