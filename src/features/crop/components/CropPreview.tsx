import type { ReactElement } from 'react';

import { Section } from '../../../components/GroupedCard';
import { QueryView } from '../../../components/QueryView';
import { PagePreview } from '../../../components/tools/PagePreview';
import { useCropBox, type CroppedPage } from '../data/useCropBox';
import { useCropMessages } from '../useCropMessages';
import { CropFrame } from './CropFrame';

const HEIGHT_RATIO = 0.4;

interface CropPreviewProps extends CroppedPage {
  onChangePage: (pageIndex: number) => void;
}

/** The live preview with its draggable frame. */
export function CropPreview({ onChangePage, ...croppedPage }: CropPreviewProps): ReactElement {
  const t = useCropMessages();
  const { query, cropBox } = useCropBox(croppedPage);
  return (
    <Section footnote={t('removalNote')}>
      <PagePreview
        document={croppedPage.document}
        pageIndex={croppedPage.pageIndex}
        onChangePage={onChangePage}
        heightRatio={HEIGHT_RATIO}
      >
        {(page) => (
          <QueryView query={query}>
            {() =>
              cropBox && (
                <CropFrame
                  page={page}
                  pageRect={cropBox.wholePage}
                  box={cropBox.box}
                  onChange={cropBox.setBox}
                />
              )
            }
          </QueryView>
        )}
      </PagePreview>
    </Section>
  );
}
