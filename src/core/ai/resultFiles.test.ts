import { createResultHtml } from './resultFiles';

function createBody(format, text) {
  const result = { title: '<b>Lease</b>', format, languageCode: 'en', sections: [{ text }] };
  return createResultHtml(result).split('<body>')[1];
}

it.each(['markdown', 'plainText'])('escapes HTML in the title and in %s', (format) => {
  const body = createBody(format, '<script>alert(1)</script>\n\nA <code><img src=x> tag');

  expect(body).not.toMatch(/<(b|script|code|img)\b/);
  expect(body).toContain('&lt;script&gt;alert(1)');
});

it('prints Markdown images and links as text', () => {
  const body = createBody(
    'markdown',
    '![Chart](https://example.com/a.png) [Terms](https://example.com)',
  );

  expect(body).toContain('<p>Chart Terms (https://example.com)</p>');
});

it('formats Markdown', () => {
  expect(createBody('markdown', '- **Rent**')).toContain('<li><strong>Rent</strong></li>');
});
