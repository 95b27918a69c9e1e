import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompressionSizes } from '../../../core/operations/compressDocument';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import { Card } from '../../GroupedCard';
import { Icon } from '../../Icon';
import { useCompressMessages } from './useCompressMessages';

export function SizeComparison({
  originalSizeBytes,
  compressedSizeBytes,
}: CompressionSizes): ReactElement {
  const t = useCompressMessages();
  const { formatBytes } = useFormatters();
  if (compressedSizeBytes >= originalSizeBytes) {
    return (
      <Card role="status" aria-live="polite" style={styles.card}>
        <AppText variant="heading" isCentered>
          {t('alreadyOptimized')}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('alreadyOptimizedMessage')}
        </AppText>
      </Card>
    );
  }
  const percentage = Math.floor((1 - compressedSizeBytes / originalSizeBytes) * 100);
  const [before, after] = [formatBytes(originalSizeBytes), formatBytes(compressedSizeBytes)];
  const saving = t(percentage === 0 ? 'smallSaving' : 'saving', { percentage });
  return (
    <Card
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${t('before')} ${before}, ${t('after')} ${after}, ${saving}`}
      style={styles.card}
    >
      <View style={styles.sizes}>
        <AppText variant="heading" color="textSecondary">
          {before}
        </AppText>
        <Icon icon={ArrowRight} color="textSecondary" />
        <AppText variant="title">{after}</AppText>
      </View>
      <AppText
        variant="captionStrong"
        color={percentage === 0 ? 'textSecondary' : 'success'}
        isCentered
      >
        {saving}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs },
  sizes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
