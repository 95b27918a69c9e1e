import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/GroupedCard';
import type { Change } from '../../../core/operations/compareDocuments';
import type { ChangePosition } from '../../../core/tools/changeNavigation';
import { SPACING } from '../../../theme/tokens';
import { useCompareMessages } from '../useCompareMessages';

interface ChangeCardProps {
  changes: Change[];
  position: ChangePosition;
}

export function ChangeCard({ changes, position }: ChangeCardProps): ReactElement {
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
  card: { gap: SPACING.xs },
  deleted: { textDecorationLine: 'line-through' },
  inserted: { textDecorationLine: 'underline' },
});
