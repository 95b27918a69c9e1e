import { visionTextRecognizer } from './visionTextRecognizer';

const IMAGE = { uri: 'file:///cache/page.jpg' };
const CORNERS = [
  [0, 1],
  [0.5, 1],
  [0.5, 0.75],
  [0, 0.75],
];

const mockVision = {
  listLanguages: async () => ['en-US', 'pt-BR', 'zh-Hans', 'zh-Hant', 'yue-Hant'],
  recognizeText: jest.fn(async () => [
    { corners: CORNERS, words: [{ text: 'Total', corners: CORNERS }] },
  ]),
};
jest.mock('../../modules/vision-ocr', () => ({ requireVisionOcr: () => mockVision }));

it('lists the languages that this iOS version reads', async () => {
  expect(await visionTextRecognizer.listLanguages()).toEqual(['en', 'pt', 'zh-Hans', 'zh-Hant']);
});

it('requests the chosen language ahead of English', async () => {
  await visionTextRecognizer.recognizeText(IMAGE, 'zh-Hant');

  expect(mockVision.recognizeText).toHaveBeenLastCalledWith(IMAGE.uri, ['zh-Hant', 'en-US']);
});

it('measures corners from the top of the image', async () => {
  const [line] = await visionTextRecognizer.recognizeText(IMAGE, 'en');

  expect(line.words[0].corners.flat()).toEqual([0, 0, 0.5, 0, 0.5, 0.25, 0, 0.25]);
});
