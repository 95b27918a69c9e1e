import type { ReactElement, ReactNode } from 'react';

import { AiErrorNotice } from '../../../components/ai/AiErrorNotice';
import { MissingTextNotice } from '../../../components/ai/MissingTextNotice';
import { ProviderPicker, type ProviderSelection } from '../../../components/ai/ProviderPicker';
import { useAiTask } from '../../../components/ai/useAiTask';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/GroupedCard';
import { ScrollScreen } from '../../../components/Screen';
import { useToolNames } from '../../../components/tools/useToolNames';
import { getHost } from '../../../core/ai/hostnames';
import type { Document } from '../../../core/entities/Document';
import { useIsLocked } from '../../../hooks/useDocuments';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { suggestTags } from '../../../use-cases/ai/suggestTags';
import { useAutoTagMessages } from '../useAutoTagMessages';
import { SuggestedTags } from './SuggestedTags';

interface AutoTagFormProps extends ProviderSelection {
  document: Document;
  /** The source card. */
  children: ReactNode;
}

export function AutoTagForm({ document, children, ...selection }: AutoTagFormProps): ReactElement {
  const t = useAutoTagMessages();
  const common = useCommonMessages();
  const toolNames = useToolNames();
  const runtime = useRuntime();
  const isLocked = useIsLocked(document);
  const { provider } = selection;
  const task = useAiTask(provider, (options) => suggestTags(runtime, document.id, options));

  const footer = task.error ? (
    <AiErrorNotice error={task.error} providerId={provider.id} onRetry={task.start} />
  ) : (
    <Button label={t('suggest')} isBusy={task.isPending} onPress={task.start} />
  );
  return (
    <ScrollScreen
      title={toolNames('autoTag')}
      actions={<ProviderPicker {...selection} />}
      footer={!task.data && footer}
    >
      <Section
        footnote={task.data ? undefined : t('sendsPassages', { host: getHost(provider.baseUrl) })}
      >
        {children}
      </Section>
      {!task.data && !isLocked && <MissingTextNotice document={document} />}
      {task.isPending && (
        <Button variant="outlined" label={common('cancel')} onPress={task.cancel} />
      )}
      {task.data && <SuggestedTags document={document} tags={task.data} />}
    </ScrollScreen>
  );
}
