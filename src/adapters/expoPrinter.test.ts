import { printAsync, printToFileAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';

import { expoPrinter } from './expoPrinter';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const JOB = { html: '<head></head>Text', widthPt: 595.28, heightPt: 841.89, marginPt: 36 };

it('treats a cancelled print dialog as success', async () => {
  const cancellation = Object.assign(new Error('cancelled'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(cancellation);

  await expect(expoPrinter.printPdf('file:///a.pdf')).resolves.toBeUndefined();
});

it('waits for the app to return from the print dialog only on Android', async () => {
  const events: string[] = [];
  jest.mocked(AppState.addEventListener).mockImplementation((_type, onChange) => {
    setTimeout(() => {
      events.push('returned');
      onChange('active');
    });
    return { remove: jest.fn() };
  });

  await expoPrinter.printPdf('file:///a.pdf');

  expect(events).toEqual(Platform.select({ android: ['returned'], ios: [] }));
});

it('passes on any other failure of the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('no print service'));

  await expect(expoPrinter.printPdf('file:///a.pdf')).rejects.toThrow('no print service');
});

it('prints HTML in whole points and at the text size that it states', async () => {
  await expoPrinter.printHtmlToPdf(JOB);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});

it('states the margin in the one way that the platform reads', async () => {
  const expectedOptions = Platform.select<object>({
    android: { html: '<head><style>@page{margin:36pt}</style></head>Text' },
    ios: { html: '<head></head>Text', margins: { top: 36, right: 36, bottom: 36, left: 36 } },
  });

  await expoPrinter.printHtmlToPdf(JOB);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
});
