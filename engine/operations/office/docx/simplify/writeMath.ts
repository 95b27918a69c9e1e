import { getChild, getChildren, getString, serializeXml } from '../../package/xml';
import { writeProperty } from './properties';
import { writeText } from './writeRun';

const DEFAULT_ACCENT = '^';

/** Writes an equation with only the constructs that docx-preview renders: it drops the others. */
export function writeMath(element: Element | undefined): string {
  if (!element) {
    return '';
  }
  const { localName } = element;
  const writeChild = (childName: string): string => writeMath(getChild(element, childName));
  switch (localName) {
    case 'r':
      return `<r>${getChildren(element, 't')
        .map((text) => writeText(text.textContent))
        .join('')}</r>`;
    case 'sSubSup':
      return `<sSup><e><sSub>${writeChild('e')}${writeChild('sub')}</sSub></e>${writeChild('sup')}</sSup>`;
    case 'limUpp':
      return `<sSup>${writeChild('e')}${writeChild('lim')}</sSup>`;
    case 'acc': {
      const accent = writeProperty('chr', {
        val: getString(getChild(element, 'accPr', 'chr'), 'val') ?? DEFAULT_ACCENT,
      });
      return `<groupChr><groupChrPr>${accent}<vertJc val="bot"/></groupChrPr>${writeChild('e')}</groupChr>`;
    }
    case 'borderBox':
    case 'phant':
      return `<box>${writeChild('e')}</box>`;
    default:
      if (localName.endsWith('Pr')) {
        return serializeXml(element);
      }
      // The library throws on a construct without a properties element. A real one overrides this.
      return `<${localName}><${localName}Pr/>${getChildren(element).map(writeMath).join('')}</${localName}>`;
  }
}
