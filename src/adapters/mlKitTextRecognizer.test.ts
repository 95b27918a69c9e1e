import TextRecognition from '@react-native-ml-kit/text-recognition';

import { mlKitTextRecognizer } from './mlKitTextRecognizer';

const IMAGE = { uri: 'file:///cache/page.jpg', width: 200, height: 100 };
const FRAME = { left: 20, top: 10, width: 80, height: 20 };

function mockLine(line) {
  return jest
    .spyOn(TextRecognition, 'recognize')
    .mockResolvedValue({ blocks: [{ lines: [line] }] });
}

it('lists no language in a script that ML Kit lacks', async () => {
  expect(await mlKitTextRecognizer.listLanguages()).not.toContain('ru');
});

it('selects the model for the script of the language', async () => {
  const recognize = mockLine({ elements: [] });

  await mlKitTextRecognizer.recognizeText(IMAGE, 'hi');

  expect(recognize).toHaveBeenLastCalledWith('file:///cache/page.jpg', 'Devanagari');
});

it('converts corner points from pixels to fractions', async () => {
  const cornerPoints = [
    { x: 20, y: 10 },
    { x: 100, y: 20 },
    { x: 100, y: 40 },
    { x: 20, y: 30 },
  ];
  mockLine({ cornerPoints, frame: FRAME, elements: [] });

  const [line] = await mlKitTextRecognizer.recognizeText(IMAGE, 'en');

  expect(line.corners.flat()).toEqual([0.1, 0.1, 0.5, 0.2, 0.5, 0.4, 0.1, 0.3]);
});

it('uses the frame of a word that has no corner points', async () => {
  mockLine({ frame: FRAME, elements: [{ text: 'Total', frame: FRAME }] });

  const [line] = await mlKitTextRecognizer.recognizeText(IMAGE, 'en');

  expect(line.words[0].corners.flat()).toEqual([0.1, 0.1, 0.5, 0.1, 0.5, 0.3, 0.1, 0.3]);
});

it('drops a word without any geometry', async () => {
  mockLine({ frame: FRAME, elements: [{ text: 'Total' }] });

  expect(await mlKitTextRecognizer.recognizeText(IMAGE, 'en')).toMatchObject([{ words: [] }]);
});
