import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAiMessages } from '../../../components/ai/useAiMessages';
import { useCopyText } from '../../../components/ai/useCopyText';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/GroupedCard';
import { IconButton } from '../../../components/IconButton';
import { MarkdownText } from '../../../components/MarkdownText';
import { SPACING } from '../../../theme/tokens';
import { useSummaryMessages } from '../useSummaryMessages';

interface SummaryCardProps {
  title: string;
  text: string;
  isOutdated: boolean;
  onRegenerate: () => void;
}

export function SummaryCard({
  title,
  text,
  isOutdated,
  onRegenerate,
}: SummaryCardProps): ReactElement {
  const t = useSummaryMessages();
  const ai = useAiMessages();
  const copyText = useCopyText();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton variant="plain" icon={Copy} label={ai('copy')} onPress={() => copyText(text)} />
        <IconButton
          variant="plain"
          icon={RotateCw}
          label={t('summarizeAgain')}
          onPress={onRegenerate}
        />
      </View>
      {isOutdated && (
        <AppText variant="caption" color="warning">
          {t('documentChanged')}
        </AppText>
      )}
      <MarkdownText text={text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
});
