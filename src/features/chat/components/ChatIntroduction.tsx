import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingTextNotice } from '../../../components/ai/MissingTextNotice';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import type { Document } from '../../../core/entities/Document';
import { useChatMessages } from '../useChatMessages';

const SUGGESTION_KEYS = ['suggestTopic', 'suggestFigures', 'suggestActions'] as const;

interface ChatIntroductionProps {
  document: Document;
  onAsk: (question: string) => void;
  footer: ReactNode;
}

/** A chat without messages. */
export function ChatIntroduction({ document, onAsk, footer }: ChatIntroductionProps): ReactElement {
  const t = useChatMessages();
  return (
    <EmptyState icon={MessageCircle} title={document.title} message={t('introduction')}>
      <MissingTextNotice document={document} />
      <View style={styles.suggestions}>
        {SUGGESTION_KEYS.map((key) => (
          <Chip key={key} label={t(key)} onPress={() => onAsk(t(key))} />
        ))}
      </View>
      {footer}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ suggestions: { alignItems: 'center' } });
