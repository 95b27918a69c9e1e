import { getChildren, getDescendants, getString, resolveAlternateContent } from '../../package/xml';

const SHAPE_EXTENSIONS = ['wps', 'wpg', 'wpc'];
const DELETED_SELECTOR = ':not(rPr) > del, :not(rPr) > moveFrom, sdtPr, sdtEndPr';
const WRAPPER_SELECTOR = 'sdt, sdtContent, smartTag, customXml, ins, :not(path) > moveTo, dir, bdo';

/** Accepts tracked changes and unwraps content controls, in place. Returns `root`. */
export function flattenMarkup(root: Element): Element {
  resolveAlternateContent(root, (choice) =>
    SHAPE_EXTENSIONS.includes(getString(choice, 'Requires') ?? ''),
  );
  for (const mark of getDescendants(root, 'trPr > del')) {
    mark.closest('tr')?.remove();
  }
  for (const element of getDescendants(root, DELETED_SELECTOR)) {
    element.remove();
  }
  for (const mark of getDescendants(root, 'pPr > rPr > :is(del, moveFrom)')) {
    const paragraph = mark.closest('p');
    if (!paragraph?.querySelector('r, sectPr')) {
      paragraph?.remove();
    }
  }
  for (const wrapper of getDescendants(root, WRAPPER_SELECTOR)) {
    for (const child of getChildren(wrapper)) {
      wrapper.before(child);
    }
    wrapper.remove();
  }
  return root;
}
