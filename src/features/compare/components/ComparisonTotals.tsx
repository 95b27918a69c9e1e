import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/GroupedCard';
import { Notice } from '../../../components/Notice';
import type { PageComparison } from '../../../core/operations/compareDocuments';
import { useCompareMessages } from '../useCompareMessages';
import { WORD_COUNT_COLUMNS } from '../wordCountColumns';

export function ComparisonTotals({ pages }: { pages: PageComparison[] }): ReactElement {
  const t = useCompareMessages();
  const unchangedPages = pages.filter(({ changeCount }) => changeCount === 0);
  const textlessPageCount = unchangedPages.filter(({ unchanged }) => unchanged === 0).length;
  return (
    <>
      <Card style={styles.card}>
        {WORD_COUNT_COLUMNS.map(({ key, color }) => (
          <View key={key} accessible style={styles.total}>
            <AppText variant="heading" color={color}>
              {sumBy(pages, (page) => page[key])}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(key)}
            </AppText>
          </View>
        ))}
      </Card>
      {textlessPageCount > 0 && (
        <Notice tone="warning" message={t('textless', { count: textlessPageCount })} />
      )}
      {textlessPageCount === 0 && unchangedPages.length === pages.length && (
        <Notice tone="success" message={t('noChanges')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1, alignItems: 'center' },
});
