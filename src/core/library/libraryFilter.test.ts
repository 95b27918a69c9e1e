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

it('sorts the latest first, and documents of the same time by title', () => {
  const documents = [
    { title: 'Lease', updatedAt: '2027-01-01' },
    { title: 'Page 10', updatedAt: '2027-01-02' },
    { title: 'Page 2', updatedAt: '2027-01-02' },
  ];

  const titles = sortDocuments(documents, 'updatedAt').map(({ title }) => title);

  expect(titles).toEqual(['Page 2', 'Page 10', 'Lease']);
});
