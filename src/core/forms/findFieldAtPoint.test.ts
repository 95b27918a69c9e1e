import { findFieldAtPoint } from './findFieldAtPoint';

const FIELDS = [
  { name: 'group', location: { pageIndex: 0, rect: { x: 0, y: 0, width: 300, height: 100 } } },
  { name: 'other', location: { pageIndex: 0, rect: { x: 100, y: 40, width: 80, height: 20 } } },
];

it('prefers a field to the group whose box encloses it', () => {
  expect(findFieldAtPoint(FIELDS, 0, { x: 120, y: 50 }).name).toBe('other');
});

it('accepts a point just outside a field', () => {
  expect(findFieldAtPoint(FIELDS, 0, { x: 304, y: 50 }).name).toBe('group');
});

it('ignores the fields of other pages', () => {
  expect(findFieldAtPoint(FIELDS, 1, { x: 120, y: 50 })).toBeUndefined();
});
