import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { getToolRules } from '../../core/tools/tools';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { runToolJob } from '../../use-cases/tools/runToolJob';
import type { Tool, ToolResult } from '../../use-cases/tools/Tool';
import { Button } from '../Button';
import { playSuccessHaptic } from '../haptics';
import { Notice } from '../Notice';
import { ProGate } from '../pro/ProGate';
import { ProgressCard } from '../ProgressCard';
import { ScrollScreen } from '../Screen';
import { ToolIntroduction } from './ToolIntroduction';
import { ToolResultScreen } from './ToolResultScreen';
import { ToolSourceCard } from './ToolSourceCard';
import { useToolMessages } from './useToolMessages';
import type { ToolSource } from './useToolSource';

interface ToolScreenProps<Options, Details> {
  tool: Tool<Options, Details>;
  title: string;
  source: ToolSource;
  /** Undefined while the form is incomplete or invalid, which disables Run. */
  options: Options | undefined;
  /** The options form and preview. Shown once the source is complete and unlocked. */
  children?: ReactNode;
  /** Asks before the job starts. Resolves with the options to run, or with undefined to stop. */
  confirmRun?: (options: Options) => Promise<Options | undefined>;
  /** The tool's own figures on the result screen. */
  renderResult?: (result: ToolResult<Details>) => ReactNode;
  /** Replaces the result screen, for a tool whose result is a view and not a file. */
  renderResultScreen?: (result: ToolResult<Details>) => ReactElement;
}

/** The scaffold of every tool: source, options, Run, progress with Cancel, and the result. */
export function ToolScreen<Options, Details>(
  props: ToolScreenProps<Options, Details>,
): ReactElement {
  return (
    <ProGate toolId={props.tool.id}>
      <UnlockedToolScreen {...props} />
    </ProGate>
  );
}

function UnlockedToolScreen<Options, Details>({
  tool,
  title,
  source,
  options,
  children,
  confirmRun,
  renderResult,
  renderResultScreen,
}: ToolScreenProps<Options, Details>): ReactElement {
  const t = useToolMessages();
  const common = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  const runtime = useRuntime();
  const { passwords } = runtime;
  useObservable(passwords.passwordsByDocumentId);

  const { documents } = source;
  const job = useCancellableTask(async (jobOptions: Options, controls) => {
    const inputIds = documents.map(({ id }) => id);
    const result = await runToolJob(runtime, tool, { inputIds, options: jobOptions, ...controls });
    playSuccessHaptic();
    return { inputs: documents, result };
  });

  if (job.data && renderResultScreen) {
    return renderResultScreen(job.data.result);
  }
  if (job.data) {
    return (
      <ToolResultScreen title={title} {...job.data} onReset={job.reset}>
        {renderResult?.(job.data.result)}
      </ToolResultScreen>
    );
  }
  if (job.isPending) {
    const cancelButton = (
      <Button variant="outlined" label={common('cancel')} onPress={job.cancel} />
    );
    return (
      <ScrollScreen title={title}>
        <ProgressCard label={t('working')} fraction={job.progress} />
        {/* Not in the footer, where the second half of a double tap on Run would hit it. */}
        {cancelButton}
      </ScrollScreen>
    );
  }

  const rules = getToolRules(tool.id);
  const lockedDocument = documents.find((document) => passwords.isLocked(document));
  const isSourceReady =
    documents.length >= rules.minInputCount &&
    documents.length <= rules.maxInputCount &&
    !lockedDocument;

  async function startJob(): Promise<void> {
    Keyboard.dismiss();
    const jobOptions = options !== undefined && confirmRun ? await confirmRun(options) : options;
    if (jobOptions !== undefined) {
      job.start(jobOptions);
    }
  }

  const footer = (
    <>
      {job.error && <Notice tone="error" message={getErrorMessage(job.error)} />}
      {lockedDocument ? (
        <Button
          icon={Lock}
          label={t('unlockToContinue')}
          onPress={() => void passwords.requestPassword(lockedDocument, 'user')}
        />
      ) : (
        <Button
          label={t('run')}
          isDisabled={!isSourceReady || options === undefined}
          onPress={() => void startJob()}
        />
      )}
    </>
  );
  return (
    <ScrollScreen title={title} footer={footer}>
      {rules.maxInputCount > 0 && <ToolSourceCard source={source} rules={rules} />}
      {isSourceReady && children}
      {!isSourceReady && documents.length === 0 && <ToolIntroduction toolId={tool.id} />}
    </ScrollScreen>
  );
}
