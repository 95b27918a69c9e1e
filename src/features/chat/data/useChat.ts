import { useState } from 'react';

import { useAiTask } from '../../../components/ai/useAiTask';
import type { AIProvider } from '../../../core/entities/AIProvider';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { addQuestion, answerLastQuestion } from '../../../use-cases/ai/chat';

export interface Chat {
  /** The composer's text. It stays until the question is stored. */
  draft: string;
  setDraft: (text: string) => void;
  isAnswering: boolean;
  error: Error | null;
  askQuestion: (text: string) => void;
  retryQuestion: () => void;
  stopAnswer: () => void;
  clearThread: () => void;
}

export function useChat(
  documentId: string,
  provider: AIProvider,
  reloadThread: () => Promise<unknown>,
): Chat {
  const runtime = useRuntime();
  const [draft, setDraft] = useState('');

  const answering = useAiTask(provider, async (options, newQuestion: string | undefined) => {
    if (newQuestion !== undefined) {
      await addQuestion(runtime, documentId, { providerId: provider.id, text: newQuestion.trim() });
      setDraft((current) => (current === newQuestion ? '' : current));
      await reloadThread();
    }
    await answerLastQuestion(runtime, documentId, options);
    await reloadThread();
  });
  const clearing = useAction(async ({ storage }) => {
    await storage.chats.deleteThread(documentId);
    answering.reset();
    await reloadThread();
  });

  return {
    draft,
    setDraft,
    isAnswering: answering.isPending,
    error: answering.error,
    askQuestion: answering.start,
    retryQuestion: () => answering.start(undefined),
    stopAnswer: answering.cancel,
    clearThread: () => clearing.mutate(),
  };
}
