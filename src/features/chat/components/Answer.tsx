import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAiMessages } from '../../../components/ai/useAiMessages';
import { useCopyText } from '../../../components/ai/useCopyText';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon, type IconComponent } from '../../../components/Icon';
import { MarkdownText } from '../../../components/MarkdownText';
import { openDocument } from '../../../components/navigation';
import { Touchable } from '../../../components/Touchable';
import type { ChatMessage } from '../../../core/entities/ChatThread';
import { useAction } from '../../../hooks/useAction';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { locateCitedPage } from '../../../use-cases/ai/documentText';
import { useChatMessages } from '../useChatMessages';
import { useShowSentContent } from './useShowSentContent';

interface AnswerProps {
  documentId: string;
  message: ChatMessage;
}

export function Answer({ documentId, message }: AnswerProps): ReactElement {
  const t = useChatMessages();
  const ai = useAiMessages();
  const common = useCommonMessages();
  const copyText = useCopyText();
  const showSentContent = useShowSentContent();
  const { text, pages, isCutOff, sentContent } = message;
  const openCitation = useAction(async (runtime, pageNumber: number) => {
    openDocument(documentId, await locateCitedPage(runtime, documentId, message, pageNumber));
  });

  return (
    <View>
      <MarkdownText text={text} />
      {isCutOff && (
        <AppText variant="caption" color="warning">
          {t('cutOff')}
        </AppText>
      )}
      <View style={styles.row}>
        {pages.map((pageNumber) => (
          <Chip
            key={pageNumber}
            icon={FileText}
            label={common('pageNumber', { pageNumber })}
            onPress={() => openCitation.mutate(pageNumber)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <AnswerAction icon={Copy} label={ai('copy')} onPress={() => copyText(text)} />
        {sentContent && (
          <AnswerAction
            icon={Eye}
            label={t('whatWasSent')}
            onPress={() => showSentContent(sentContent)}
          />
        )}
      </View>
    </View>
  );
}

interface AnswerActionProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function AnswerAction({ icon, label, onPress }: AnswerActionProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon icon={icon} color="textSecondary" size={16} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 12,
  },
});
