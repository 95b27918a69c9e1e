import type { ReactElement } from 'react';

import { AiErrorNotice } from '../../../components/ai/AiErrorNotice';
import { MissingTextNotice } from '../../../components/ai/MissingTextNotice';
import { ProviderPicker, type ProviderSelection } from '../../../components/ai/ProviderPicker';
import { useAiTask } from '../../../components/ai/useAiTask';
import { Button } from '../../../components/Button';
import { TagEditor } from '../../../components/documents/TagEditor';
import { Card, Section } from '../../../components/GroupedCard';
import { playSuccessHaptic } from '../../../components/haptics';
import { navigateBack } from '../../../components/navigation';
import { ScrollScreen } from '../../../components/Screen';
import { showToast } from '../../../components/Toasts';
import { ToolSourceCard } from '../../../components/tools/ToolSourceCard';
import { useToolSource } from '../../../components/tools/useToolSource';
import { getHost } from '../../../core/ai/hostnames';
import type { Document } from '../../../core/entities/Document';
import { normalizeTags } from '../../../core/library/libraryFilter';
import { getToolRules } from '../../../core/tools/tools';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { suggestTags } from '../../../use-cases/ai/suggestTags';
import { useAutoTagMessages } from '../useAutoTagMessages';

export function AutoTagForm({
  title,
  ...selection
}: ProviderSelection & { title: string }): ReactElement {
  const t = useAutoTagMessages();
  const common = useCommonMessages();
  const runtime = useRuntime();
  const source = useToolSource();
  const document = source.documents.at(0);
  const { provider } = selection;

  const task = useAiTask(provider, async (options, documentId: string) => ({
    documentId,
    tags: await suggestTags(runtime, documentId, options),
  }));
  const requestTags = (): void => document && task.start(document.id);
  const suggestedTags = task.data?.documentId === document?.id ? task.data?.tags : undefined;

  const footer = task.error ? (
    <AiErrorNotice error={task.error} providerId={provider.id} onRetry={requestTags} />
  ) : (
    <Button
      label={t('suggest')}
      isDisabled={!document}
      isBusy={task.isPending}
      onPress={requestTags}
    />
  );
  return (
    <ScrollScreen
      title={title}
      actions={<ProviderPicker {...selection} />}
      footer={!suggestedTags && footer}
    >
      <Section footnote={t('sendsPassages', { host: getHost(provider.baseUrl) })}>
        <ToolSourceCard source={source} rules={getToolRules('autoTag')} />
      </Section>
      {document && !suggestedTags && !runtime.passwords.isLocked(document) && (
        <MissingTextNotice key={document.id} document={document} />
      )}
      {task.isPending && (
        <Button variant="outlined" label={common('cancel')} onPress={task.cancel} />
      )}
      {document && suggestedTags && <SuggestedTags document={document} tags={suggestedTags} />}
    </ScrollScreen>
  );
}

function SuggestedTags({ document, tags }: { document: Document; tags: string[] }): ReactElement {
  const t = useAutoTagMessages();
  const save = useAction(async ({ storage }, chosenTags: string[]) => {
    await storage.documents.updateDocument(document.id, { tags: chosenTags });
    playSuccessHaptic();
    showToast(t('saved'));
    navigateBack();
  });
  return (
    <Section
      caption={t('suggestedTags')}
      footnote={t(document.encrypted ? 'protectedHint' : 'editHint')}
    >
      <Card>
        <TagEditor initialTags={normalizeTags([...document.tags, ...tags])} onSave={save.mutate} />
      </Card>
    </Section>
  );
}
