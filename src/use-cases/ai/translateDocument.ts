import { uniq } from 'es-toolkit';

import { getLanguage, type Language } from '../../core/ai/languages';
import { removeQuotationTags } from '../../core/ai/quoteText';
import {
  createTranslationPrompts,
  getTranslationPromptShare,
} from '../../core/ai/translationPrompts';
import { AppError, hasErrorCode, toAppError } from '../../core/AppError';
import { mapConcurrently } from '../../core/async/mapConcurrently';
import type { TranslationKey } from '../../storage/AiResultRepository';
import type { Runtime } from '../Runtime';
import { connectToModel, type ModelOptions } from './connectToModel';
import { loadReadablePages } from './documentText';
import type { ModelClient } from './ModelClient';

const MAX_CONSECUTIVE_FAILURES = 3;
/** A bad key, spent credit, an unknown model and a spent quota fail every page alike. */
const ACCOUNT_ERROR_STATUSES = [401, 402, 404, 429];

export type TranslationState =
  | { status: 'noText' | 'waiting' | 'translating' }
  | { status: 'done'; text: string }
  | { status: 'failed'; error: AppError };

export interface PageTranslation {
  pageIndex: number;
  sourceText: string;
  state: TranslationState;
}

interface TranslationRequest extends TranslationKey, ModelOptions {
  /** Translates only this page. */
  pageIndex?: number;
  /** Pages with the same text share one request and one state. */
  onStateChange?: (sourceText: string, state: TranslationState) => void;
}

/** Returns every page, with its stored translation if it has one. */
export async function loadTranslation(
  runtime: Runtime,
  key: TranslationKey,
): Promise<PageTranslation[]> {
  const pages = await loadReadablePages(runtime, key.documentId);
  const translations = await runtime.storage.aiResults.getTranslationsBySourceText(key);
  return pages.map(({ pageIndex, text: sourceText }) => {
    const text = translations.get(sourceText);
    const status = sourceText === '' ? 'noText' : 'waiting';
    return { pageIndex, sourceText, state: text ? { status: 'done', text } : { status } };
  });
}

/**
 * Translates the pages that have no stored translation, and stores each as it arrives. A failure
 * of one page stops no other. Rejects when the failure would repeat on every page.
 */
export async function translateDocument(
  runtime: Runtime,
  request: TranslationRequest,
): Promise<void> {
  const { onStateChange } = request;
  const { revisionId } = runtime.storage.documents.getDocument(request.documentId);
  const waitingPages = (await loadTranslation(runtime, request))
    .filter(({ state }) => state.status === 'waiting')
    .filter(({ pageIndex }) => request.pageIndex === undefined || pageIndex === request.pageIndex);
  const sourceTexts = uniq(waitingPages.map(({ sourceText }) => sourceText));
  const model = await connectToModel(runtime, request);

  let consecutiveFailureCount = 0;
  await mapConcurrently(sourceTexts, model.concurrency, async (sourceText) => {
    onStateChange?.(sourceText, { status: 'translating' });
    try {
      const text = await translateText(model, sourceText, getLanguage(request.languageCode));
      await runtime.storage.aiResults.addTranslation(request, { revisionId, sourceText, text });
      consecutiveFailureCount = 0;
      onStateChange?.(sourceText, { status: 'done', text });
    } catch (cause) {
      const error = toAppError(cause);
      if (!isPageError(error)) {
        onStateChange?.(sourceText, { status: 'waiting' });
        throw error;
      }
      onStateChange?.(sourceText, { status: 'failed', error });
      // A filter blocks the same pages on every run, so counting them would block all later pages.
      consecutiveFailureCount += error.code === 'replyBlocked' ? 0 : 1;
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
        throw error;
      }
    }
  });
}

function translateText(model: ModelClient, text: string, language: Language): Promise<string> {
  return model.fitToContext(async (maxPromptTokens) => {
    const translatedParts: string[] = [];
    for (const prompt of createTranslationPrompts(text, language, maxPromptTokens)) {
      const translatedPart = removeQuotationTags(await model.requestText(prompt));
      if (translatedPart === '') {
        throw new AppError('replyBlocked', 'the reply holds only quotation tags');
      }
      translatedParts.push(translatedPart);
    }
    return translatedParts.join('\n');
  }, getTranslationPromptShare(language));
}

/** Whether the next page may succeed where this one failed. */
function isPageError(error: AppError): boolean {
  if (error.code === 'providerRefused') {
    return !ACCOUNT_ERROR_STATUSES.includes(Number(error.details.status));
  }
  return hasErrorCode(
    error,
    'contextOverflow',
    'providerTimeout',
    'replyBlocked',
    'replyCutOff',
    'replyEmpty',
    'replyInterrupted',
  );
}
