import { sortBy } from 'es-toolkit';
import Fuse from 'fuse.js';

import type { Document } from '../entities/Document';
import { normalizeText } from './normalizeText';
import { createBigramFilter, isCorrectableTerm, MAX_ERROR_RATIO } from './typoCorrection';

interface DocumentLabels {
  document: Document;
  title: string;
  tags: string;
}

// Records are immutable, so each is normalized once and not on every keystroke.
const labelsByDocument = new WeakMap<Document, DocumentLabels>();

/** Returns the documents whose title or tags match every normalized term, best match first. */
export function rankDocuments(documents: readonly Document[], terms: string[]): Document[] {
  let candidates = documents.map(getLabels);
  for (const term of terms) {
    candidates = matchTerm(candidates, term);
  }
  return candidates.map((labels) => labels.document);
}

function matchTerm(candidates: DocumentLabels[], term: string): DocumentLabels[] {
  const exactMatches = candidates.filter(
    ({ title, tags }) => title.includes(term) || tags.includes(term),
  );
  if (exactMatches.length > 0 || !isCorrectableTerm(term)) {
    return sortBy(exactMatches, [({ title }) => (title.includes(term) ? title.length : Infinity)]);
  }
  const isSimilar = createBigramFilter(term, MAX_ERROR_RATIO);
  const similarCandidates = candidates.filter(({ title, tags }) => isSimilar(title + tags));
  const fuse = new Fuse(similarCandidates, {
    keys: [{ name: 'title', weight: 2 }, 'tags'],
    threshold: MAX_ERROR_RATIO,
    ignoreLocation: true,
  });
  return fuse.search(term).map((result) => result.item);
}

function getLabels(document: Document): DocumentLabels {
  const labels = labelsByDocument.get(document) ?? {
    document,
    title: normalizeText(document.title),
    tags: normalizeText(document.tags.join(', ')),
  };
  labelsByDocument.set(document, labels);
  return labels;
}
