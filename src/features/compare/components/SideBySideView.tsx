import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { QueryView } from '../../../components/QueryView';
import type { ChangePosition } from '../../../core/tools/changeNavigation';
import { SPACING } from '../../../theme/tokens';
import { useWindowClass } from '../../../theme/useWindowClass';
import type { Comparison } from '../../../use-cases/tools/compareTool';
import { usePageChanges } from '../data/usePageChanges';
import { ChangeCard } from './ChangeCard';
import { ComparisonTotals } from './ComparisonTotals';
import { MarkedPage } from './MarkedPage';

const SIDE_PANEL_WIDTH = 320;

interface SideBySideViewProps {
  comparison: Comparison;
  position: ChangePosition;
}

/** Both versions of one page, with the current change in readable text and the totals. */
export function SideBySideView({ comparison, position }: SideBySideViewProps): ReactElement {
  const query = usePageChanges(comparison, position.pageIndex);
  const { isLandscapeTablet: hasSidePanel } = useWindowClass();
  const contentWidth = useWindowDimensions().width - 2 * SPACING.md;
  const pairWidth = hasSidePanel ? contentWidth - SPACING.md - SIDE_PANEL_WIDTH : contentWidth;
  const pageProps = { position, width: (pairWidth - SPACING.sm) / 2, changes: query.data ?? [] };

  return (
    <ScrollView contentContainerStyle={[styles.content, hasSidePanel && styles.columns]}>
      <View style={styles.pages}>
        <MarkedPage side="deleted" document={comparison.original} {...pageProps} />
        <MarkedPage side="inserted" document={comparison.revised} {...pageProps} />
      </View>
      <View style={[styles.details, hasSidePanel && styles.sidePanel]}>
        <QueryView query={query}>
          {(changes) => <ChangeCard changes={changes} position={position} />}
        </QueryView>
        <ComparisonTotals pages={comparison.pages} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  pages: { flexDirection: 'row', gap: SPACING.sm },
  details: { gap: SPACING.md },
  sidePanel: { width: SIDE_PANEL_WIDTH },
});
