import SearchX from 'lucide-react-native/icons/search-x';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import { AiErrorNotice } from '../../../components/ai/AiErrorNotice';
import { useAiTask } from '../../../components/ai/useAiTask';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressCard } from '../../../components/ProgressCard';
import { ScreenFooter } from '../../../components/Screen';
import type { AIProvider } from '../../../core/entities/AIProvider';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { proposeFieldMatches } from '../../../use-cases/ai/proposeFieldMatches';
import { useFillMessages } from '../useFillMessages';
import { AiMatchSteps, type AiMatchProps } from './AiMatchSteps';

/** Sends nothing until the user asks, so that a deep link cannot start a request. */
export function AiMatchRequest({
  provider,
  ...props
}: AiMatchProps & { provider: AIProvider }): ReactElement {
  const t = useFillMessages();
  const common = useCommonMessages();
  const runtime = useRuntime();
  const { fields, changes } = props.form;
  const request = useAiTask(provider, (options) =>
    proposeFieldMatches(runtime, { fields, changes, ...options }),
  );

  function renderActions(): ReactElement {
    if (request.isPending) {
      return (
        <>
          <Button variant="outlined" label={common('cancel')} onPress={request.cancel} />
          <ProgressCard label={t('aiMatchProgress')} fraction={request.progress} />
        </>
      );
    }
    if (request.error) {
      return (
        <AiErrorNotice error={request.error} providerId={provider.id} onRetry={request.start} />
      );
    }
    return <Button label={t('aiMatchStart')} onPress={request.start} />;
  }

  if (request.data?.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t('aiMatchEmptyTitle')} message={t('aiMatchEmptyMessage')}>
        <Button label={t('backToForm')} onPress={props.onClose} />
      </EmptyState>
    );
  }
  if (request.data) {
    return <AiMatchSteps {...props} matches={request.data} />;
  }
  return (
    <>
      <EmptyState
        icon={WandSparkles}
        title={t('aiMatchTitle', { provider: provider.label })}
        message={t('aiMatchIntroduction')}
      />
      <ScreenFooter>{renderActions()}</ScreenFooter>
    </>
  );
}
