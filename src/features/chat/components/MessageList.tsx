import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingTextNotice } from '../../../components/ai/MissingTextNotice';
import { AppText } from '../../../components/AppText';
import { ContentColumn } from '../../../components/ContentColumn';
import { Section } from '../../../components/GroupedCard';
import type { ChatMessage } from '../../../core/entities/ChatThread';
import type { Document } from '../../../core/entities/Document';
import { SPACING } from '../../../theme/tokens';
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
    <ContentColumn>
      <FlashList
        ref={listRef}
        data={messages}
        initialScrollIndex={lastQuestionIndex}
        keyExtractor={({ id }) => String(id)}
        getItemType={({ role }) => role}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Section>
            <AppText variant="captionStrong" color="textSecondary" numberOfLines={2} isCentered>
              {document.title}
            </AppText>
            <MissingTextNotice document={document} />
          </Section>
        }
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
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  message: { paddingVertical: SPACING.sm },
});
