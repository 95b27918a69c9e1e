import { isEqual } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { getToolRules } from '../../core/tools/tools';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useRuntime } from '../../hooks/useRuntime';
import { runToolJob } from '../../use-cases/tools/runToolJob';
import type { Tool, ToolResult } from '../../use-cases/tools/Tool';
import { playSuccessHaptic } from '../haptics';
import { ProGate } from '../pro/ProGate';
import { ChooseSourceScreen } from './ChooseSourceScreen';
import { ProgressScreen } from './ProgressScreen';
import { getCatalogEntry } from './toolCatalog';
import { ToolFormScreen, type ToolFormContent } from './ToolFormScreen';
import { ToolResultScreen } from './ToolResultScreen';
import { useToolMessages } from './useToolMessages';
import { useToolNames } from './useToolNames';
import type { ToolSource } from './useToolSource';

interface ToolScreenProps<Options, Details> extends ToolFormContent {
  tool: Tool<Options, Details>;
  source: ToolSource;
  /** Undefined while the form is incomplete or invalid, which disables Run. */
  options: Options | undefined;
  /** Asks before the job starts. Resolves with the options to run, or with undefined to stop. */
  confirmRun?: (options: Options) => Promise<Options | undefined>;
  /** The tool's own figures on the result screen. */
  renderResult?: (result: ToolResult<Details>) => ReactNode;
  /** Replaces the result screen, for a tool whose result is a view and not a file. */
  renderResultScreen?: (result: ToolResult<Details>, onReset: () => void) => ReactElement;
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
  source,
  options,
  confirmRun,
  renderResult,
  renderResultScreen,
  ...content
}: ToolScreenProps<Options, Details>): ReactElement {
  const t = useToolMessages();
  const toolNames = useToolNames();
  const runtime = useRuntime();
  const entry = getCatalogEntry(tool.id);
  const title = toolNames(entry.id);
  const rules = getToolRules(tool.id);
  const { documents } = source;
  const inputIds = documents.map(({ id }) => id);
  const form = { inputIds, options };
  const [submittedForm, setSubmittedForm] = useState<typeof form>();
  const job = useCancellableTask(async (jobOptions: Options, controls) => {
    const result = await runToolJob(runtime, tool, { inputIds, options: jobOptions, ...controls });
    playSuccessHaptic();
    return { inputs: documents, result };
  });

  async function startJob(): Promise<void> {
    Keyboard.dismiss();
    const jobOptions = options !== undefined && confirmRun ? await confirmRun(options) : options;
    if (jobOptions !== undefined) {
      setSubmittedForm(form);
      job.start(jobOptions);
    }
  }

  if (job.data && renderResultScreen) {
    return renderResultScreen(job.data.result, job.reset);
  }
  if (job.data) {
    return (
      <ToolResultScreen title={title} {...job.data} onReset={job.reset}>
        {renderResult?.(job.data.result)}
      </ToolResultScreen>
    );
  }
  if (job.isPending) {
    return (
      <ProgressScreen
        title={title}
        icon={entry.icon}
        label={t('working')}
        fraction={job.progress}
        onCancel={job.cancel}
      />
    );
  }
  if (documents.length === 0 && rules.minInputCount > 0) {
    return <ChooseSourceScreen toolId={tool.id} source={source} />;
  }
  return (
    <ToolFormScreen
      {...content}
      title={title}
      rules={rules}
      source={source}
      error={job.error && isEqual(form, submittedForm) ? job.error : null}
      hasValidOptions={options !== undefined}
      onRun={() => void startJob()}
    />
  );
}
