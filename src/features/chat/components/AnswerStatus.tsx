import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AiErrorNotice } from '../../../components/ai/AiErrorNotice';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { AIProvider } from '../../../core/entities/AIProvider';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { Chat } from '../data/useChat';
import { useChatMessages } from '../useChatMessages';

interface AnswerStatusProps {
  chat: Chat;
  provider: AIProvider;
  /** Whether the thread ends with a question, as it does after Stop or a relaunch. */
  isUnanswered: boolean;
}

/** Stands in the place of the next answer. */
export function AnswerStatus({
  chat,
  provider,
  isUnanswered,
}: AnswerStatusProps): ReactElement | null {
  const t = useChatMessages();
  const common = useCommonMessages();
  const { colors } = useTheme();

  if (chat.isAnswering) {
    return (
      <View role="status" aria-live="polite" style={styles.waiting}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText color="textSecondary" style={styles.label}>
          {t('waiting', { label: provider.label })}
        </AppText>
      </View>
    );
  }
  if (chat.error) {
    return (
      <AiErrorNotice error={chat.error} providerId={provider.id} onRetry={chat.retryQuestion} />
    );
  }
  if (isUnanswered) {
    return (
      <Notice message={t('unanswered')}>
        <Button variant="outlined" label={common('retry')} onPress={chat.retryQuestion} />
      </Notice>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACING.sm },
  label: { flex: 1 },
});
