import { isBackupDue } from './isBackupDue';

const NOW_MS = Date.parse('2026-06-30');

it.each([
  ['an empty Library', [], null, null, false],
  ['a document and no backup', ['2026-06-30'], null, null, true],
  ['a recent dismissal', ['2026-06-30'], null, '2026-06-15', false],
  ['an old dismissal', ['2026-06-30'], null, '2026-05-15', true],
  ['a change after a recent backup', ['2026-06-30'], '2026-06-15', null, false],
  ['a change after an old backup', ['2026-06-30'], '2026-05-15', null, true],
  ['no change after an old backup', ['2026-05-01'], '2026-05-15', null, false],
])('decides for %s', (_case, saveDates, lastBackupAt, backupReminderDismissedAt, expected) => {
  const documents = saveDates.map((updatedAt) => ({ updatedAt }));

  expect(isBackupDue(documents, { lastBackupAt, backupReminderDismissedAt }, NOW_MS)).toBe(
    expected,
  );
});
