import { sql } from 'drizzle-orm';

import type { Database } from './openDatabase';

const INDEX_PAGES_PER_STEP = 250;
const MAX_REBUILT_INDEX_PAGES = 8;

/**
 * Drops the trigrams of deleted text by merging the index into one segment. Each write to the index
 * meanwhile restarts the merge. FTS5's "optimize" command is no substitute: it holds the connection
 * for seconds in a large Library, needs space for a second index, and can keep those trigrams.
 * Its "secure-delete" option makes deleting a page about 100 times slower there, and every save
 * deletes all pages of its document.
 */
export async function compactSearchIndex(database: Database): Promise<void> {
  // FTS5 keeps deleted trigrams if all segments are on one level, or already in a merge. One more
  // segment beside a merge that has begun rules both out.
  await mergeSegments(database, 1);
  await database.batch([
    database.run(sql`INSERT INTO chunk_index(rowid, search_text) VALUES (0, '   ')`),
    database.run(
      sql`INSERT INTO chunk_index(chunk_index, rowid, search_text) VALUES ('delete', 0, '   ')`,
    ),
  ]);

  let hasMerged = true;
  while (hasMerged) {
    hasMerged = await mergeSegments(database, INDEX_PAGES_PER_STEP);
  }

  // The merge of a tiny index ends before that segment is added.
  const [[pageCount]] = await database.values<[number]>(sql`SELECT count(*) FROM chunk_index_data`);
  if (pageCount <= MAX_REBUILT_INDEX_PAGES) {
    await database.run(sql`INSERT INTO chunk_index(chunk_index) VALUES ('rebuild')`);
  }
}

/** Returns whether there was anything to merge: https://sqlite.org/fts5.html#the_merge_command */
async function mergeSegments(database: Database, pageCount: number): Promise<boolean> {
  const changeCountQuery = database.values<[number]>(sql`SELECT total_changes()`);
  const [[[countBefore]], , [[countAfter]]] = await database.batch([
    changeCountQuery,
    // A negative count includes every segment.
    database.run(sql`INSERT INTO chunk_index(chunk_index, rank) VALUES ('merge', ${-pageCount})`),
    changeCountQuery,
  ]);
  // The command itself counts as one change.
  return countAfter - countBefore > 1;
}
