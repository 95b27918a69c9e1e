import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/GroupedCard';
import { QueryView } from '../../../components/QueryView';
import type { Change } from '../../../core/operations/compareDocuments';
import type { ChangePosition } from '../../../core/tools/changeNavigation';
import { SPACING } from '../../../theme/tokens';
import type { Comparison } from '../../../use-cases/tools/compareTool';
import { usePageChanges } from '../data/usePageChanges';
import { useCompareMessages } from '../useCompareMessages';
import { MarkedPage } from './MarkedPage';

interface PagePairProps {
  comparison: Comparison;
  position: ChangePosition;
}

/** Both versions of one page, and the current change in readable text. */
export function PagePair({ comparison, position }: PagePairProps): ReactElement {
  const query = usePageChanges(comparison, position.pageIndex);
  const width = (useWindowDimensions().width - 2 * SPACING.md - SPACING.sm) / 2;
  const pageProps = { position, width, changes: query.data ?? [] };
  return (
    <>
      <View style={styles.pages}>
        <MarkedPage side="deleted" document={comparison.original} {...pageProps} />
        <MarkedPage side="inserted" document={comparison.revised} {...pageProps} />
      </View>
      <QueryView query={query}>
        {(changes) => <ChangeCard changes={changes} position={position} />}
      </QueryView>
    </>
  );
}

function ChangeCard({
  changes,
  position,
}: {
  changes: Change[];
  position: ChangePosition;
}): ReactElement {
  const t = useCompareMessages();
  const pageNumber = position.pageIndex + 1;
  const change = changes.at(position.changeIndex);
  if (!change) {
    return (
      <Card>
        <AppText>{t('noChangesOnPage', { pageNumber })}</AppText>
      </Card>
    );
  }
  return (
    <Card aria-live="polite" style={styles.card}>
      <AppText variant="captionStrong" color="textSecondary">
        {t('changePosition', {
          pageNumber,
          changeNumber: position.changeIndex + 1,
          changeCount: changes.length,
        })}
      </AppText>
      <AppText>
        {change.textBefore}
        <AppText color="danger" style={styles.deleted}>
          {change.deleted.text}
        </AppText>
        <AppText color="success" style={styles.inserted}>
          {change.inserted.text}
        </AppText>
        {change.textAfter}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', gap: SPACING.sm },
  card: { gap: SPACING.xs },
  deleted: { textDecorationLine: 'line-through' },
  inserted: { textDecorationLine: 'underline' },
});
