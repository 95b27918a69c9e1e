import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState, type ReactElement } from 'react';

import { AiErrorNotice } from '../../../components/ai/AiErrorNotice';
import { LanguageRow } from '../../../components/ai/LanguageRow';
import { MissingTextNotice } from '../../../components/ai/MissingTextNotice';
import { ProviderPicker, type ProviderSelection } from '../../../components/ai/ProviderPicker';
import { SaveResultButtons } from '../../../components/ai/SaveResultButtons';
import { useAiTask } from '../../../components/ai/useAiTask';
import { useRateLimitToast } from '../../../components/ai/useRateLimitToast';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { GroupedCard, Section } from '../../../components/GroupedCard';
import { playSuccessHaptic } from '../../../components/haptics';
import { Headline } from '../../../components/Headline';
import { ScrollScreen } from '../../../components/Screen';
import { ProgressScreen } from '../../../components/tools/ProgressScreen';
import { getHost } from '../../../core/ai/hostnames';
import type { Document } from '../../../core/entities/Document';
import { SUMMARY_LENGTHS, type Summary } from '../../../core/entities/Summary';
import { formatPageRanges } from '../../../core/pages/formatPageRanges';
import { useRuntime } from '../../../hooks/useRuntime';
import { summarizeDocument } from '../../../use-cases/ai/summarizeDocument';
import { useSummaryMessages } from '../useSummaryMessages';
import { SummaryCard } from './SummaryCard';

interface SummaryFormProps extends ProviderSelection {
  document: Document;
  summary: Summary | null;
  reloadSummary: () => Promise<unknown>;
}

export function SummaryForm({
  document,
  summary,
  reloadSummary,
  ...selection
}: SummaryFormProps): ReactElement {
  const t = useSummaryMessages();
  const runtime = useRuntime();
  const onRateLimit = useRateLimitToast();
  const { provider } = selection;
  const [length, setLength] = useState(summary?.length ?? 'medium');
  const [languageCode, setLanguageCode] = useState(summary?.languageCode ?? null);

  const notesRef = useRef(new Map<string, string>());
  const task = useAiTask(provider, async (options) => {
    const notesByPrompt = notesRef.current;
    const request = { ...options, length, languageCode, onRateLimit, notesByPrompt };
    await summarizeDocument(runtime, document.id, request);
    notesByPrompt.clear();
    playSuccessHaptic();
    await reloadSummary();
  });

  /** The saved files say which pages are missing, as the screen does. */
  function getFullText({ text, omittedPageIndexes: pageIndexes }: Summary): string {
    const pages = formatPageRanges(pageIndexes);
    return pages ? `${text}\n\n${t('omittedPages', { count: pageIndexes.length, pages })}` : text;
  }

  function renderFooter(): ReactElement {
    if (task.error) {
      return <AiErrorNotice error={task.error} providerId={provider.id} onRetry={task.start} />;
    }
    if (summary?.length !== length || summary.languageCode !== languageCode) {
      return <Button label={t('summarize')} onPress={task.start} />;
    }
    const title = t('resultTitle', { title: document.title });
    const sections = [{ text: getFullText(summary) }];
    return (
      <SaveResultButtons
        sourceDocumentId={document.id}
        result={{ title, format: 'markdown', languageCode, sections }}
      />
    );
  }

  if (task.isPending) {
    return (
      <ProgressScreen
        title={t('title')}
        icon={Sparkles}
        label={t('summarizing')}
        fraction={task.progress}
        onCancel={task.cancel}
      />
    );
  }
  return (
    <ScrollScreen
      title={t('title')}
      actions={<ProviderPicker {...selection} />}
      footer={renderFooter()}
    >
      {summary ? (
        <SummaryCard
          title={document.title}
          text={getFullText(summary)}
          isOutdated={summary.revisionId !== document.revisionId}
          onRegenerate={task.start}
        />
      ) : (
        <Headline icon={Sparkles} title={document.title} message={t('introduction')} />
      )}
      <MissingTextNotice document={document} />
      <Section
        caption={t('length')}
        footnote={t('sendsEveryPage', { host: getHost(provider.baseUrl) })}
      >
        <SegmentedControl
          label={t('length')}
          options={SUMMARY_LENGTHS.map((value) => ({ value, label: t(value) }))}
          value={length}
          onChange={setLength}
        />
        <GroupedCard>
          <LanguageRow
            label={t('language')}
            leadingOption={{ value: '', label: t('documentLanguage') }}
            value={languageCode ?? ''}
            onChange={(value) => setLanguageCode(value || null)}
          />
        </GroupedCard>
      </Section>
    </ScrollScreen>
  );
}
