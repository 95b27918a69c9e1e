import { escape } from 'es-toolkit';
import { Marked } from 'marked';

/** A summary or a translation, ready to be saved. */
export interface AiResult {
  title: string;
  format: 'markdown' | 'plainText';
  /** Selects the regional forms of Han characters. */
  languageCode: string | null;
  /** Each starts on a new page. */
  sections: { heading?: string; text: string }[];
}

const STYLE_SHEET = `
body { margin: 0; font: 11pt/1.5 system-ui, sans-serif; color: #111; overflow-wrap: anywhere; }
h1 { font-size: 17pt; } h2 { font-size: 14pt; } h3 { font-size: 12pt; }
h1, h2, h3, header { break-after: avoid; }
header { color: #555; font-size: 9pt; border-bottom: 0.5pt solid #bbb; }
section + section { break-before: page; }
p, pre { white-space: pre-wrap; }
table { border-collapse: collapse; } th, td { border: 0.5pt solid #bbb; padding: 3pt 6pt; }`;

// Without its two HTML tokenizers, marked escapes tags like any other text.
const markdownConverter = new Marked({
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: {
    image: ({ text }) => escape(text),
    link: ({ text, href }) => escape(href.endsWith(text) ? text : `${text} (${href})`),
  },
});

export function createResultText({ title, sections }: AiResult): string {
  const blocks = sections.flatMap(({ heading, text }) => (heading ? [heading, text] : [text]));
  return `${[title, ...blocks].join('\n\n')}\n`;
}

/** Returns a page for printing. A model's text can add no script, link or request to it. */
export function createResultHtml({ title, format, languageCode, sections }: AiResult): string {
  const sectionElements = sections.map(({ heading, text }) => {
    const header = heading ? `<header>${escape(heading)}</header>` : '';
    const body =
      format === 'markdown' ? markdownConverter.parse(text, { async: false }) : toParagraphs(text);
    return `<section>${header}<div dir="auto">${body}</div></section>`;
  });
  return `<!doctype html>
<html lang="${escape(languageCode ?? '')}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escape(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body><h1 dir="auto">${escape(title)}</h1>${sectionElements.join('')}</body>
</html>`;
}

function toParagraphs(text: string): string {
  return text
    .split(/\n{2,}/)
    .map((paragraph) => `<p dir="auto">${escape(paragraph)}</p>`)
    .join('');
}
