import { createPlacement, SIGNATURE_PATH } from '../../../test/fixtures/annotations';
import { getDatePosition, placeSignature } from './placeSignature';

const PAGE_SIZE = { width: 612, height: 792 };
const PLACEMENT = createPlacement({ x: 100, y: 600, width: 150, height: 40 });

function createLabel(text: string, y: number) {
  return [[{ text, box: { x: 460, y, width: 20, height: 10 } }]];
}

it('keeps a signature that is placed in a corner on the page', () => {
  expect(placeSignature(SIGNATURE_PATH, { x: 0, y: 792 }, PAGE_SIZE)).toMatchObject({
    x: 0,
    y: 744,
  });
});

it('puts the date to the right of the signature', () => {
  expect(getDatePosition(PLACEMENT, [], PAGE_SIZE)).toEqual({ x: 262, y: 620 });
});

it('puts the date below a signature at the right edge', () => {
  expect(getDatePosition({ ...PLACEMENT, x: 440 }, [], PAGE_SIZE)).toEqual({ x: 440, y: 652 });
});

it('puts the date above a label under the signature line', () => {
  expect(getDatePosition(PLACEMENT, createLabel('Date', 636), PAGE_SIZE)).toEqual({
    x: 460,
    y: 626,
  });
});

it('puts the date after a label with a colon', () => {
  expect(getDatePosition(PLACEMENT, createLabel('Fecha:', 636), PAGE_SIZE)).toEqual({
    x: 492,
    y: 641,
  });
});

it('ignores a label far from the signature', () => {
  expect(getDatePosition(PLACEMENT, createLabel('Date', 100), PAGE_SIZE)).toEqual({
    x: 262,
    y: 620,
  });
});
