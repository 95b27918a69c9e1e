import { parseDateOfBirth } from './dateOfBirth';

it.each([
  [{ day: '7', month: '03', year: '1990' }, '1990-03-07'],
  [{ day: '', month: '', year: '' }, ''],
  [{ day: '30', month: '2', year: '1990' }, undefined],
  [{ day: '7', month: '3', year: '90' }, undefined],
  [{ day: '7', month: '3', year: '2031' }, undefined],
  [{ day: '', month: '3', year: '1990' }, undefined],
])('parses %j as %j', (parts, expected) => {
  expect(parseDateOfBirth(parts, new Date(2030, 0, 1))).toBe(expected);
});
