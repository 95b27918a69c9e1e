import { useMemo, type ReactElement } from 'react';

import { createSnippet } from '../../core/search/createSnippet';
import { AppText } from '../AppText';

interface MatchSnippetProps {
  pageText: string;
  terms: string[];
  numberOfLines: number;
}

/** The text around a page's best match, with the `terms` highlighted. */
export function MatchSnippet({ pageText, terms, numberOfLines }: MatchSnippetProps): ReactElement {
  const segments = useMemo(() => createSnippet(pageText, terms), [pageText, terms]);
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText key={index} variant="captionStrong" color="accent">
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
