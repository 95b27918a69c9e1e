import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ProviderPicker, type ProviderSelection } from '../../../components/ai/ProviderPicker';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { ChatMessage } from '../../../core/entities/ChatThread';
import type { Document } from '../../../core/entities/Document';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useChat } from '../data/useChat';
import { useChatMessages } from '../useChatMessages';
import { AnswerStatus } from './AnswerStatus';
import { ChatIntroduction } from './ChatIntroduction';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

interface ConversationProps extends ProviderSelection {
  document: Document;
  messages: ChatMessage[];
  reloadThread: () => Promise<unknown>;
}

export function Conversation({
  document,
  messages,
  reloadThread,
  ...selection
}: ConversationProps): ReactElement {
  const t = useChatMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const chat = useChat(document.id, selection.provider, reloadThread);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('clearTitle'),
      description: t('clearDescription'),
      confirmLabel: common('clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      chat.clearThread();
    }
  }

  const actions = (
    <>
      <ProviderPicker {...selection} />
      {messages.length > 0 && (
        <IconButton
          icon={Trash}
          label={t('clearChat')}
          isDisabled={chat.isAnswering}
          onPress={() => void confirmClear()}
        />
      )}
    </>
  );
  const status = (
    <AnswerStatus
      chat={chat}
      provider={selection.provider}
      isUnanswered={messages.at(-1)?.role === 'user'}
    />
  );
  return (
    <Screen>
      <Header title={t('title')} actions={actions} />
      {messages.length > 0 ? (
        <MessageList document={document} messages={messages} footer={status} />
      ) : (
        <ChatIntroduction document={document} onAsk={chat.askQuestion} footer={status} />
      )}
      <ScreenFooter>
        <Composer chat={chat} />
      </ScreenFooter>
    </Screen>
  );
}
