import { partition, sumBy } from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { useCompressMessages } from '../../../components/tools/compress/useCompressMessages';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { useFormatters } from '../../../i18n/useFormatters';
import type { BatchOptions, BatchOutcome } from '../../../use-cases/tools/batchTool';
import { useBatchMessages } from '../useBatchMessages';

interface BatchSummaryProps {
  toolId: BatchOptions['toolId'];
  outcomes: BatchOutcome[];
}

/** Lists the result of every file, the failures first. */
export function BatchSummary({ toolId, outcomes }: BatchSummaryProps): ReactElement {
  const t = useBatchMessages();
  const compressMessages = useCompressMessages();
  const getErrorMessage = useErrorMessage();
  const { formatBytes } = useFormatters();
  const [failures, successes] = partition(outcomes, ({ error }) => error !== undefined);
  const savedBytes = sumBy(
    outcomes,
    ({ input, outputSizeBytes = input.sizeBytes }) => input.sizeBytes - outputSizeBytes,
  );

  function describeOutcome({ input, outputSizeBytes, error }: BatchOutcome): string {
    if (error) {
      return getErrorMessage(error);
    }
    if (outputSizeBytes === undefined) {
      return compressMessages('alreadyOptimized');
    }
    return toolId === 'compress'
      ? `${formatBytes(input.sizeBytes)} → ${formatBytes(outputSizeBytes)}`
      : t('watermarked');
  }

  return (
    <>
      {failures.length > 0 && (
        <Notice
          tone="warning"
          message={t('failureCount', { count: failures.length, total: outcomes.length })}
        />
      )}
      {toolId === 'compress' && savedBytes > 0 && (
        <Notice tone="success" message={t('totalSaving', { size: formatBytes(savedBytes) })} />
      )}
      <GroupedCard caption={t('summary')}>
        {[...failures, ...successes].map((outcome) => (
          <Row
            key={outcome.input.id}
            label={outcome.input.title}
            description={describeOutcome(outcome)}
            trailing={
              outcome.error ? (
                <Icon icon={CircleAlert} color="danger" />
              ) : (
                <Icon icon={CircleCheck} color="success" />
              )
            }
          />
        ))}
      </GroupedCard>
    </>
  );
}
