import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { decode as decodePng } from 'fast-png';

import { extractEmbeddedResources } from '../../../src/core/operations/extractEmbeddedResources';
import { expect, test } from '../../../test/engine/engineTest';
import { createImagePdf, toImageSyntax } from '../../../test/fixtures/createImagePdf';
import { toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import {
  applyPngPredictor,
  applyTiffPredictor,
  ENCODERS_BY_FILTER,
  packValues,
} from '../../../test/fixtures/streamEncoders';
import { decodeImage } from '../../../test/readers/images';

const PALETTE = range(256).map((index) => [index, (index * 7) % 256, 255 - index]);
// Gives red and green from the two inks, and no blue.
const TINT_FUNCTION = toStreamSyntax(
  '{ 0 }',
  '/FunctionType 4 /Domain [0 1 0 1] /Range [0 1 0 1 0 1]',
);

interface ColorSpace {
  syntax: string;
  channelCount: number;
  isIndexed?: boolean;
  /** Takes components between 0 and 255, or an index. */
  toRgb: (components: number[]) => number[];
}

const COLOR_SPACES: ColorSpace[] = [
  { syntax: '/DeviceGray', channelCount: 1, toRgb: ([gray]) => [gray, gray, gray] },
  { syntax: '/DeviceRGB', channelCount: 3, toRgb: (rgb) => rgb },
  {
    syntax: '[/CalGray <</WhitePoint [0.95 1 1.09] /Gamma 2.2>>]',
    channelCount: 1,
    toRgb: ([gray]) => [gray, gray, gray],
  },
  {
    syntax: `[/Indexed /DeviceRGB 255 <${Buffer.from(PALETTE.flat()).toString('hex')}>]`,
    channelCount: 1,
    isIndexed: true,
    toRgb: ([index]) => PALETTE[index],
  },
  {
    syntax:
      '[/Separation /Red /DeviceRGB <</FunctionType 2 /N 1 /Domain [0 1] /C0 [1 1 1] /C1 [1 0 0]>>]',
    channelCount: 1,
    toRgb: ([tint]) => [255, 255 - tint, 255 - tint],
  },
  {
    syntax: '[/DeviceN [/Red /Green] /DeviceRGB 5 0 R]',
    channelCount: 2,
    toRgb: (inks) => [...inks, 0],
  },
];

const imageArbitrary = fc
  .record({
    width: fc.integer({ min: 1, max: 19 }),
    height: fc.integer({ min: 1, max: 7 }),
    bitCount: fc.constantFrom(1, 2, 4, 8, 16),
    colorSpace: fc.constantFrom(...COLOR_SPACES),
    isInverted: fc.boolean(),
    outerFilters: fc.subarray<keyof typeof ENCODERS_BY_FILTER>(
      ['ASCII85Decode', 'ASCIIHexDecode', 'RunLengthDecode'],
      { maxLength: 2 },
    ),
    innerFilter: fc.constantFrom('FlateDecode', 'LZWDecode'),
    predictor: fc.constantFrom(1, 2, 15),
  })
  .filter(({ colorSpace, bitCount }) => !colorSpace.isIndexed || bitCount <= 8)
  .chain((format) => {
    const length = format.width * format.height * format.colorSpace.channelCount;
    const samples = fc.array(fc.nat(2 ** format.bitCount - 1), {
      minLength: length,
      maxLength: length,
    });
    return fc.record({ format: fc.constant(format), samples });
  });

type GeneratedImage = typeof imageArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function encodeImage({ format, samples }: GeneratedImage): string {
  const { width, height, bitCount, colorSpace, predictor, outerFilters } = format;
  const { channelCount } = colorSpace;
  const rows = chunk(samples, width * channelCount)
    .map((row) => (predictor === 2 ? applyTiffPredictor(row, channelCount, bitCount) : row))
    .map((row) => packValues(row, bitCount));
  let data =
    predictor === 15
      ? applyPngPredictor(rows, Math.ceil((channelCount * bitCount) / 8))
      : rows.flat();
  const filters = [...outerFilters, format.innerFilter];
  for (const filter of filters.toReversed()) {
    data = ENCODERS_BY_FILTER[filter](data);
  }
  const maxValue = colorSpace.isIndexed ? 2 ** bitCount - 1 : 1;
  const entries = `/ColorSpace ${colorSpace.syntax} /BitsPerComponent ${bitCount}
    ${format.isInverted ? `/Decode [${`${maxValue} 0 `.repeat(channelCount)}]` : ''}
    /Filter [/${filters.join(' /')}] /DecodeParms [${'null '.repeat(outerFilters.length)}
    <</Predictor ${predictor} /Colors ${channelCount} /BitsPerComponent ${bitCount} /Columns ${width}>>]`;
  return toImageSyntax(width, height, entries, data);
}

function getExpectedPixels({ format, samples }: GeneratedImage): number[] {
  const { bitCount, colorSpace, isInverted } = format;
  const maxSample = 2 ** bitCount - 1;
  const components = samples
    .map((sample) => (isInverted ? maxSample - sample : sample))
    .map((sample) => (colorSpace.isIndexed ? sample : (sample * 255) / maxSample));
  return chunk(components, colorSpace.channelCount).flatMap((pixel) => [
    ...colorSpace.toRgb(pixel),
    255,
  ]);
}

test('extracts the pixels of any filter chain, depth, colour space and width', async ({
  engine,
}) => {
  const property = fc.asyncProperty(imageArbitrary, async (image) => {
    const file = createImagePdf([encodeImage(image)], { 5: TINT_FUNCTION });

    const [{ bytes }] = (await engine.run(extractEmbeddedResources, [file], {})).outputFiles;

    const { data } = await decodeImage(bytes);
    const differences = getExpectedPixels(image).map((sample, offset) =>
      Math.abs(sample - data[offset]),
    );
    const { width } = decodePng(bytes, { checkCrc: true });
    return width === image.format.width && Math.max(...differences) < 2;
  });

  const details = await fc.check(property, { seed: 5, numRuns: 150 });

  expect(fc.defaultReportMessage(details)).toBeUndefined();
});
