import { filterDocuments, normalizeTags, sortDocuments } from './libraryFilter';

it('sorts numbered titles by their numbers', () => {
  const documents = [{ title: 'Page 10' }, { title: 'page 2' }];

  expect(sortDocuments(documents, 'title')).toEqual([{ title: 'page 2' }, { title: 'Page 10' }]);
});

it('filters by folder and tag together', () => {
  const documents = [
    { id: 'both', folderId: 'work', tags: ['Tax'] },
    { id: 'folder', folderId: 'work', tags: [] },
    { id: 'tag', folderId: null, tags: ['tax'] },
  ];

  expect(filterDocuments(documents, { folderId: 'work', tag: 'tax' })).toMatchObject([
    { id: 'both' },
  ]);
});

it('tidies tags as people type them', () => {
  expect(normalizeTags([' #Tax ', 'tax', '', 'new   car'])).toEqual(['Tax', 'new car']);
});
