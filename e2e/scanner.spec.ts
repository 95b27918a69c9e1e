import { createPagePhoto } from '../test/fixtures/createPagePhoto';
import { getPixel } from '../test/readers/images';
import { readPages, readPageTexts, renderWithPdfjs } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';
import { feedCamera } from './support/feedCamera';
import { getCenter, startTouch } from './support/touch';

const LEASE = createPagePhoto({ lines: ['Residential lease'], fontSizeMm: 9 });
const TIMETABLE = createPagePhoto({
  pageSize: { width: 300, height: 170 },
  distanceMm: 380,
  lines: ['Ferry timetable'],
  fontSizeMm: 12,
});
const CLOSE_UP = createPagePhoto({
  lines: ['Residential lease'],
  fontSizeMm: 9,
  tiltDegrees: 0,
  turnDegrees: 0,
  distanceMm: 205,
});
const EMPTY_TABLE = createPagePhoto({ paperColor: 'transparent', lines: [] });

/** Starts in any tab, and restarts the camera so that it sees `picture`. */
async function scanPage(app, picture, pageNumber = 1) {
  await app.openTab('Library');
  await feedCamera(app.page, picture);
  await app.openTab('Scan');
  await app.tapButton('Take picture');
  await app.getByRole('button', `Page ${pageNumber}`).waitFor();
}

async function saveScan(app) {
  await app.tapButton('Save');
  await app.tapButton('Save PDF');
  await app.getByRole('button', 'Print').waitFor({ timeout: 90_000 });
  return app.receiveSharedFile();
}

async function readPageSizes(file) {
  return (await readPages(file)).map(({ view }) => view.slice(2).map(Math.round).join('x'));
}

test('acceptance check 1: a fresh Library offers Scan and Import', async ({ app }) => {
  await expect(app.getByText('No documents yet')).toBeVisible();
  await expect(app.page.getByRole('button')).toHaveText(['', 'Scan', 'Import']);
});

test('acceptance check 2: a scan becomes a searchable A4 PDF', async ({ app }) => {
  await scanPage(app, LEASE);
  await scanPage(app, TIMETABLE, 2);
  await app.tapButton('Page size: Letter');
  await app.getByRole('radio', /^A4/).tap();

  const pdf = await saveScan(app);
  await app.tapButton('Back');
  await app.search('timetable');

  expect(await readPageSizes(pdf)).toEqual(['595x842', '842x595']);
  expect(getPixel(await renderWithPdfjs(pdf, 1), 400, 10)).toEqual([255, 255, 255, 255]);
  await expect(app.getByRole('button', /Page 2.*timetable/s)).toBeVisible();
});

test('acceptance check 3: a denied camera offers Settings and a photo import', async ({
  app,
  context,
}) => {
  await context.grantPermissions([]);

  await app.openTab('Scan');

  await expect(app.getByText('Ownleaf needs the camera to scan documents')).toBeVisible();
  await expect(app.getByRole('button', 'Open Settings')).toBeVisible();
  await expect(app.getByRole('button', 'Import photo instead')).toBeVisible();
});

test('reports a document in the live view', async ({ app }) => {
  await feedCamera(app.page, LEASE);

  await app.openTab('Scan');

  await expect(app.getByText('Document found')).toBeVisible();
});

test('says so when a photo shows no document', async ({ app }) => {
  await scanPage(app, EMPTY_TABLE);

  await app.tapButton('Page 1');

  await expect(
    app.getByText('No document found, so the whole photo is kept.').first(),
  ).toBeVisible();
});

test('saves pages as they were reordered and rotated', async ({ app }) => {
  await scanPage(app, LEASE);
  await scanPage(app, LEASE, 2);

  await app.tapButton('Page 2');
  await app.tapButton('Rotate');
  await app.tapButton('Move page earlier');

  expect(await readPageSizes(await saveScan(app))).toEqual(['792x612', '612x792']);
});

test('replaces a page with its retake', async ({ app }) => {
  await scanPage(app, LEASE);
  await app.tapButton('Page 1');
  await feedCamera(app.page, TIMETABLE);

  await app.tapButton('Retake');
  await app.tapButton('Take picture');
  await app.getByText('Page 1 of 1').waitFor();

  expect(await readPageTexts(await saveScan(app))).toEqual(['Ferry timetable']);
});

test('stores a corner where it was dragged', async ({ app }) => {
  await scanPage(app, EMPTY_TABLE);
  await app.tapButton('Page 1');
  await app.tapButton('Crop');
  const handle = app.getByRole('button', 'Bottom right corner');
  const start = await getCenter(handle);

  const touch = await startTouch(app.page, start);
  await touch.moveTo({ x: start.x - 80, y: start.y - 120 });
  await touch.release();
  await app.tapButton('Done');
  await app.tapButton('Crop');

  expect(start.y - (await getCenter(handle)).y).toBeGreaterThan(90);
});

test('puts both sides of an ID card on one page', async ({ app }) => {
  const card = createPagePhoto({
    pageSize: { width: 85.6, height: 54 },
    distanceMm: 110,
    lines: [],
  });
  await feedCamera(app.page, card);
  await app.openTab('Scan');
  await app.getByRole('switch', 'ID mode').tap();

  await scanPage(app, card);
  await scanPage(app, card, 2);

  expect(await readPageSizes(await saveScan(app))).toEqual(['612x792']);
});

test('imports photos as a searchable PDF in the chosen order', async ({ app }) => {
  await app.tapButton('Import');
  await app.pickFiles('Import from Photos', [CLOSE_UP, EMPTY_TABLE]);

  await app.tapButton('Move page later');
  await app.tapButton('Run');
  await app.getByText('Saved in your Library').waitFor();
  await app.tapButton('Back');
  await app.search('Residential');

  await expect(app.getByRole('button', /Page 2.*Residential/s)).toBeVisible({ timeout: 90_000 });
});
