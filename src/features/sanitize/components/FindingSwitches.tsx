import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';

import { SwitchRow } from '../../../components/form/SwitchRow';
import { GroupedCard } from '../../../components/GroupedCard';
import { QueryView } from '../../../components/QueryView';
import { Row } from '../../../components/Row';
import type { Document } from '../../../core/entities/Document';
import { findHiddenData } from '../../../core/operations/findHiddenData';
import type { HiddenDataKind } from '../../../core/tools/hiddenData';
import { useDocumentQuery } from '../../../hooks/useDocumentQuery';
import { useFindingRows } from '../useFindingRows';
import { useSanitizeMessages } from '../useSanitizeMessages';

interface FindingSwitchesProps {
  document: Document;
  kinds: HiddenDataKind[];
  onChange: (kinds: HiddenDataKind[]) => void;
}

/** Shows what a document hides, with a switch for each kind. */
export function FindingSwitches({ document, kinds, onChange }: FindingSwitchesProps): ReactElement {
  const t = useSanitizeMessages();
  const query = useDocumentQuery(findHiddenData, document, {});
  const rows = useFindingRows(query.data?.result.findings ?? []);
  return (
    <QueryView query={query}>
      {() => (
        <GroupedCard caption={t('found')} footnote={t('limits')}>
          {rows.map(({ kind, rowProps }) =>
            kind === 'revisions' ? (
              <Row key={kind} {...rowProps} value={t('removedAlways')} />
            ) : (
              <SwitchRow
                key={kind}
                {...rowProps}
                value={kinds.includes(kind)}
                onChange={() => onChange(xor(kinds, [kind]))}
              />
            ),
          )}
        </GroupedCard>
      )}
    </QueryView>
  );
}
