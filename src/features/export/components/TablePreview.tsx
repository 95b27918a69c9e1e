import type { ReactElement } from 'react';

import { Section } from '../../../components/GroupedCard';
import { Table } from '../../../components/Table';
import type { TableExcerpt } from '../../../core/operations/previewExport';
import { useFormatters } from '../../../i18n/useFormatters';
import { useExportMessages } from '../useExportMessages';

export function TablePreview({ table }: { table: TableExcerpt }): ReactElement {
  const t = useExportMessages();
  const { formatPages } = useFormatters();
  const facts = [
    formatPages([table.pageIndex]),
    t('rowCount', { count: table.rowCount }),
    t('columnCount', { count: table.columnCount }),
  ];
  return (
    <Section footnote={facts.join(' · ')}>
      <Table rows={table.rows} maxLineCount={2} />
    </Section>
  );
}
