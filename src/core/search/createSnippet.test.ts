import { createSnippet } from './createSnippet';
import { parseSearchTerms } from './parseSearchTerms';

function getHighlights(pageText, query) {
  const segments = createSnippet(pageText, parseSearchTerms(query));
  return segments.filter(({ isMatch }) => isMatch).map(({ text }) => text);
}

it.each([
  ['The ﬁrst ofﬁce is here', 'office', 'ofﬁce'],
  ['Große Straße 1', 'strasse', 'Straße'],
  ['Un CAFÉ, por favor', 'cafe', 'CAFÉ'],
  ['self-\nemployed people', 'self-employed', 'self-employed'],
  ['国有土\n地使用权', '土地', '土地'],
  ['Total (a+b)', '(a+b)', '(a+b)'],
])('highlights the printed form in %j for %j', (pageText, query, expectedText) => {
  expect(getHighlights(pageText, query)).toEqual([expectedText]);
});

it('shows the rarest term of a long page', () => {
  const pageText = `form form ${'filler '.repeat(100)}alimony`;

  expect(getHighlights(pageText, 'form alimony')).toEqual(['alimony']);
});
