import { joinTokens, splitIntoTokens } from './splitIntoTokens';

function tokenizeText(text: string) {
  return splitIntoTokens(text, () => []);
}

it('ignores characters that have no width', () => {
  const tokens = tokenizeText('\u202dRent\u202c \u200b due');

  expect(tokens.map(({ key }) => key)).toEqual(['Rent', 'due']);
});

it('keeps the hyphen before a number that starts the next line', () => {
  const [first, second] = tokenizeText('COVID 19');

  expect(joinTokens(first, second).key).toBe('COVID-19');
});
