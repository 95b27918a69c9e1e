import { expect, test } from '@playwright/test';
import { unescape } from 'es-toolkit';
import fc from 'fast-check';
import { marked } from 'marked';

import { writeMarkdown } from './writeMarkdown';

const word = fc.string({
  unit: fc.constantFrom(...'a1\\`*_[]()<>|~#=-+.!:&;'.split('')),
  minLength: 1,
  maxLength: 5,
});
const span = fc.record({
  text: fc.tuple(word, fc.constantFrom('', ' ', '\n')).map((parts) => parts.join('')),
  isBold: fc.boolean(),
  isItalic: fc.boolean(),
  url: fc.constantFrom(undefined, undefined, 'https://example.com/(a)'),
});

test('a Markdown parser reads back the characters of any paragraph', () => {
  fc.assert(
    fc.property(fc.array(span, { minLength: 1, maxLength: 4 }), (spans) => {
      const markdown = writeMarkdown([{ blocks: [{ kind: 'paragraph', spans }] }]);

      const html = marked.parse(markdown, { async: false });
      const parsedText = unescape(
        html.replaceAll('<br>', '\n').replace(/<\/?(p|a|em|strong)\b[^>]*>/g, ''),
      );
      expect(parsedText.trim()).toBe(
        spans
          .map(({ text }) => text)
          .join('')
          .trim(),
      );
    }),
    { seed: 7, numRuns: 1000 },
  );
});
