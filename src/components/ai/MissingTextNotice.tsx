import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Document } from '../../core/entities/Document';
import { formatPageRanges } from '../../core/pages/formatPageRanges';
import { usePagesWithoutText } from '../../hooks/usePagesWithoutText';
import { SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../GroupedCard';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { useAiMessages } from './useAiMessages';
import { useOcrAction } from './useOcrAction';

/** Names the pages that the model will not see, and offers OCR for them. */
export function MissingTextNotice({ document }: { document: Document }): ReactElement | null {
  const t = useAiMessages();
  const { hasLargeText } = useWindowClass();
  const ocrAction = useOcrAction(document);
  const { data: pageIndexes = [] } = usePagesWithoutText(document);
  if (pageIndexes.length === 0) {
    return null;
  }
  const message =
    pageIndexes.length === document.pageCount
      ? t('noTextTitle')
      : t('missingText', { count: pageIndexes.length, pages: formatPageRanges(pageIndexes) });
  if (hasLargeText) {
    return (
      <Notice tone="warning" message={message}>
        <Button variant="outlined" {...ocrAction} />
      </Notice>
    );
  }
  return (
    <Card role="status" style={styles.card}>
      <Icon icon={TriangleAlert} color="warning" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      <Button variant="plain" {...ocrAction} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: 12,
    paddingRight: SPACING.xs,
  },
  message: { flex: 1 },
  button: { maxWidth: '45%', paddingHorizontal: SPACING.sm },
});
