import { escape } from 'es-toolkit';

import { createXmlElement } from '../package/xml';

/** Returns a DrawingML shape with only text, which is centred vertically and shrinks to fit. */
export function createTextShape(lines: string[], fontSizePt: number): Element {
  const runProperties = `<rPr sz="${fontSizePt * 100}"><solidFill><srgbClr val="000000"/></solidFill></rPr>`;
  const paragraphs = lines.map((line) => `<p><r>${runProperties}<t>${escape(line)}</t></r></p>`);
  return createXmlElement(
    `<sp><spPr/><txBody><bodyPr anchor="ctr" tIns="0" bIns="0" lIns="19050" rIns="0"><normAutofit/></bodyPr>${paragraphs.join('')}</txBody></sp>`,
  );
}
