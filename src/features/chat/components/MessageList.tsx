import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingTextNotice } from '../../../components/ai/MissingTextNotice';
import type { ChatMessage } from '../../../core/entities/ChatThread';
import type { Document } from '../../../core/entities/Document';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/tokens';
import { Answer } from './Answer';
import { QuestionBubble } from './QuestionBubble';

interface MessageListProps {
  document: Document;
  messages: ChatMessage[];
  footer: ReactElement;
}

export function MessageList({ document, messages, footer }: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const lastQuestionIndex = messages.findLastIndex(({ role }) => role === 'user');
  const isAnswered = lastQuestionIndex < messages.length - 1;

  useEffect(() => {
    if (isAnswered) {
      // With its question at the top, a long answer is read from its beginning.
      void listRef.current?.scrollToIndex({ index: lastQuestionIndex, animated: true });
    } else {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [lastQuestionIndex, isAnswered]);

  function revealStatus(): void {
    if (!isAnswered) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }

  return (
    <View style={styles.column}>
      <FlashList
        ref={listRef}
        data={messages}
        initialScrollIndex={lastQuestionIndex}
        keyExtractor={({ id }) => String(id)}
        getItemType={({ role }) => role}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<MissingTextNotice document={document} />}
        ListFooterComponent={<View onLayout={revealStatus}>{footer}</View>}
        renderItem={({ item: message }) => (
          <View style={styles.message}>
            {message.role === 'user' ? (
              <QuestionBubble text={message.text} />
            ) : (
              <Answer documentId={document.id} message={message} />
            )}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  message: { paddingVertical: SPACING.sm },
});
