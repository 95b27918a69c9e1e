import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import type { Report } from '../report/Report';
import { useDiagnosticsMessages } from '../useDiagnosticsMessages';

const MAX_ROW_COUNT = 30;

export function ReportView({ report }: { report: Report }): ReactElement {
  const t = useDiagnosticsMessages();
  return (
    <>
      <Notice {...report.summary} />
      {report.sections.map(({ title, rows, footnote }) => (
        <GroupedCard key={title} caption={title} footnote={footnote}>
          {rows.slice(0, MAX_ROW_COUNT).map((row, index) => (
            <Row key={index} {...row} />
          ))}
          {rows.length > MAX_ROW_COUNT && (
            <Row label={t('moreRows', { count: rows.length - MAX_ROW_COUNT })} />
          )}
        </GroupedCard>
      ))}
    </>
  );
}
