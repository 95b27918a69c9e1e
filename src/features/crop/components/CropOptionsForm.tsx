import type { ComponentProps, ReactElement } from 'react';

import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { Section } from '../../../components/GroupedCard';
import { QueryView } from '../../../components/QueryView';
import { readPageSizes } from '../../../core/operations/readPageSizes';
import { useDocumentQuery } from '../../../hooks/useDocumentQuery';
import { useCropMessages } from '../useCropMessages';
import { CropEditor } from './CropEditor';

interface CropOptionsFormProps extends Omit<ComponentProps<typeof CropEditor>, 'viewSize'> {
  cropsAllPages: boolean;
  onChangeScope: (cropsAllPages: boolean) => void;
}

export function CropOptionsForm({
  cropsAllPages,
  onChangeScope,
  ...editorProps
}: CropOptionsFormProps): ReactElement {
  const t = useCropMessages();
  const { document, pageIndex } = editorProps;
  const query = useDocumentQuery(readPageSizes, document, {});
  return (
    <>
      <QueryView query={query}>
        {({ result }) => <CropEditor {...editorProps} viewSize={result.pageSizes[pageIndex]} />}
      </QueryView>
      {document.pageCount > 1 && (
        <Section caption={t('applyTo')}>
          <SegmentedControl
            label={t('applyTo')}
            options={[
              { value: true, label: t('allPages') },
              { value: false, label: t('thisPage', { pageNumber: pageIndex + 1 }) },
            ]}
            value={cropsAllPages}
            onChange={onChangeScope}
          />
        </Section>
      )}
    </>
  );
}
