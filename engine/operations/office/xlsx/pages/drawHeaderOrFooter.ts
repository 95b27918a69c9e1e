import { cloneElement, createElement, type Style } from '../../html/elements';

/** The text of the codes `&P` (page), `&N` (page count), `&A` (sheet) and `&F` (file). */
type HeaderValues = Record<'P' | 'N' | 'A' | 'F', string>;

// ECMA-376, 18.3.1.39: a font, size, colour or one-letter code, or else literal text.
const TOKEN_PATTERN = /&"[^"]*"|&\d{1,3}|&K.{6}|&.|[^&]+/gs;
const TEXT_ALIGNMENTS: Partial<Record<string, string>> = { L: 'left', C: 'center', R: 'right' };

function applyStyleCode(style: Style, code: string): Style {
  if (code.startsWith('"')) {
    return {
      ...style,
      fontWeight: /bold/i.test(code) ? 'bold' : '',
      fontStyle: /italic/i.test(code) ? 'italic' : '',
    };
  }
  const changesByCode: Partial<Record<string, Style>> = {
    B: { fontWeight: style.fontWeight ? '' : 'bold' },
    I: { fontStyle: style.fontStyle ? '' : 'italic' },
    U: { textDecoration: style.textDecoration ? '' : 'underline' },
    K: { color: `#${code.slice(1)}` },
  };
  return { ...style, ...(/^\d/.test(code) ? { fontSize: `${code}pt` } : changesByCode[code[0]]) };
}

/** Draws the left, centre and right parts of a header or footer definition over each other. */
export function drawHeaderOrFooter(
  definition: string,
  values: HeaderValues,
  findPicture: (partCode: string) => HTMLElement | undefined,
): HTMLElement {
  const now = new Date();
  const textsByCode: Partial<Record<string, string>> = {
    ...values,
    '&': '&',
    D: now.toLocaleDateString(),
    T: now.toLocaleTimeString(undefined, { timeStyle: 'short' }),
  };
  const container = createElement('div', { display: 'grid', whiteSpace: 'pre-wrap' });
  const addPart = (textAlign: string): HTMLElement =>
    container.appendChild(createElement('div', { gridArea: '1 / 1', textAlign }));
  let part = addPart('center');
  let partCode = 'C';
  let style: Style = {};
  for (const token of definition.match(TOKEN_PATTERN) ?? []) {
    const code = token.startsWith('&') ? token.slice(1) : '';
    const text = code ? textsByCode[code] : token;
    const alignment = TEXT_ALIGNMENTS[code];
    if (alignment) {
      part = addPart(alignment);
      partCode = code;
      style = {};
    } else if (code === 'G') {
      const picture = findPicture(partCode);
      part.append(picture ? cloneElement(picture) : '');
    } else if (text === undefined) {
      style = applyStyleCode(style, code);
    } else {
      part.append(createElement('span', style, [text]));
    }
  }
  return container;
}
