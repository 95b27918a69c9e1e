export const WORD_COUNT_COLUMNS = [
  { key: 'insertions', color: 'success' },
  { key: 'deletions', color: 'danger' },
  { key: 'unchanged', color: 'text' },
] as const;
