import { useState } from 'react';

import { useAiTask } from '../../../components/ai/useAiTask';
import { useRateLimitToast } from '../../../components/ai/useRateLimitToast';
import type { AIProvider } from '../../../core/entities/AIProvider';
import { useAction } from '../../../hooks/useAction';
import type { CancellableTask } from '../../../hooks/useCancellableTask';
import { useRuntime } from '../../../hooks/useRuntime';
import type { TranslationKey } from '../../../storage/AiResultRepository';
import {
  translateDocument,
  type PageTranslation,
  type TranslationState,
} from '../../../use-cases/ai/translateDocument';

export interface StoredTranslation extends TranslationKey {
  pages: PageTranslation[];
  reloadPages: () => Promise<unknown>;
}

/** `start` takes the index of one page, or undefined for all that remain. */
interface TranslationTask extends CancellableTask<number | undefined, void> {
  /** The stored pages, with the changes since they were loaded. */
  pages: PageTranslation[];
  deleteTranslation: () => void;
}

export function useTranslationTask(
  { pages, reloadPages, ...key }: StoredTranslation,
  provider: AIProvider,
): TranslationTask {
  const runtime = useRuntime();
  const onRateLimit = useRateLimitToast();
  const [statesBySourceText, setStatesBySourceText] = useState(new Map<string, TranslationState>());
  const onStateChange = (sourceText: string, state: TranslationState): void =>
    setStatesBySourceText((states) => new Map(states).set(sourceText, state));

  const task = useAiTask(provider, (options, pageIndex: number | undefined) =>
    translateDocument(runtime, { ...key, ...options, pageIndex, onStateChange, onRateLimit }),
  );
  const deletion = useAction(async ({ storage }) => {
    await storage.aiResults.deleteTranslations(key);
    await reloadPages();
    setStatesBySourceText(new Map());
    task.reset();
  });

  return {
    ...task,
    pages: pages.map((page) => {
      const state = statesBySourceText.get(page.sourceText);
      return state ? { ...page, state } : page;
    }),
    deleteTranslation: () => deletion.mutate(),
  };
}
