import { uniq } from 'es-toolkit';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ImageOff from 'lucide-react-native/icons/image-off';
import Shapes from 'lucide-react-native/icons/shapes';
import Table from 'lucide-react-native/icons/table';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';

import { GroupedCard } from '../../../components/GroupedCard';
import { openDocument } from '../../../components/navigation';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import type { Omission } from '../../../core/operations/convertOfficeDocument';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOfficeMessages } from '../useOfficeMessages';

interface OmissionListProps {
  documentId: string;
  omissions: Omission[];
}

const ICONS_BY_KIND = {
  picture: ImageOff,
  chart: ChartColumn,
  diagram: Workflow,
  object: Shapes,
  chartDetail: ChartColumn,
  formatting: Table,
};

/** Lists the pages with objects that were not drawn. A row opens the first of its pages. */
export function OmissionList({ documentId, omissions }: OmissionListProps): ReactElement {
  const t = useOfficeMessages();
  const { formatPages } = useFormatters();
  return (
    <>
      <Notice tone="warning" message={t('omissionCount', { count: omissions.length })} />
      <GroupedCard>
        {uniq(omissions.map(({ kind }) => kind)).map((kind) => {
          const pageIndexes = uniq(
            omissions
              .filter((omission) => omission.kind === kind)
              .map(({ pageIndex }) => pageIndex),
          );
          return (
            <Row
              key={kind}
              icon={ICONS_BY_KIND[kind]}
              label={t(kind)}
              description={formatPages(pageIndexes)}
              onPress={() => openDocument(documentId, pageIndexes[0])}
            />
          );
        })}
      </GroupedCard>
    </>
  );
}
