import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import type { Finding } from '../../../core/tools/hiddenData';
import { useFindingRows } from '../useFindingRows';
import { useSanitizeMessages } from '../useSanitizeMessages';

export function RemovedFindings({ findings }: { findings: Finding[] }): ReactElement {
  const t = useSanitizeMessages();
  const rows = useFindingRows(findings).filter(({ hasFindings }) => hasFindings);
  if (rows.length === 0) {
    return <Notice message={t('nothingRemoved')} />;
  }
  return (
    <GroupedCard caption={t('removed')}>
      {rows.map(({ kind, rowProps }) => (
        <Row key={kind} {...rowProps} />
      ))}
    </GroupedCard>
  );
}
