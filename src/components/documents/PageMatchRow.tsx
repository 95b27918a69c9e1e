import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSnippet } from '../../core/search/createSnippet';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { SPACING } from '../../theme/tokens';
import type { PageMatch } from '../../use-cases/search/searchPages';
import { AppText } from '../AppText';
import { Card } from '../GroupedCard';
import { Touchable } from '../Touchable';

interface PageMatchRowProps {
  match: PageMatch;
  terms: string[];
  showsTitle: boolean;
  onPress: () => void;
}

/** A search result: the page number and a snippet with the matches highlighted. */
export function PageMatchRow({
  match,
  terms,
  showsTitle,
  onPress,
}: PageMatchRowProps): ReactElement {
  const t = useCommonMessages();
  const segments = useMemo(() => createSnippet(match.text, terms), [match.text, terms]);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          {showsTitle && (
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {match.document.title}
            </AppText>
          )}
          <AppText variant="captionStrong" color={showsTitle ? 'textSecondary' : 'text'}>
            {t('pageNumber', { pageNumber: match.pageIndex + 1 })}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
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
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  card: { gap: SPACING.xs, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
