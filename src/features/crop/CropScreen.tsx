import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Section } from '../../components/GroupedCard';
import { Notice } from '../../components/Notice';
import { ReplaceOriginalCard } from '../../components/tools/ReplaceOriginalCard';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { cropTool } from '../../use-cases/tools/cropTool';
import { CropFields } from './components/CropFields';
import { CropPreview } from './components/CropPreview';
import { useCropForm } from './data/useCropForm';
import { useCropMessages } from './useCropMessages';

export function CropScreen(): ReactElement {
  const t = useCropMessages();
  const source = useToolSource();
  const document = source.documents.at(0);
  const pageCount = document?.pageCount ?? 0;
  const form = useCropForm();
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const [cropsAllPages, setCropsAllPages] = useState(true);
  const [replacesOriginal, setReplacesOriginal] = useState(false);
  // The user can switch to a shorter document.
  const pageIndex = chosenPageIndex < pageCount ? chosenPageIndex : 0;
  const page = document && { document, pageIndex, form };

  const options = {
    ...form.area,
    pageIndexes: cropsAllPages ? undefined : [pageIndex],
    replacesOriginal,
    copySuffix: t('copySuffix'),
  };
  const fields = (
    <>
      {page && <CropFields {...page} />}
      {pageCount > 1 && (
        <Section caption={t('applyTo')}>
          <SegmentedControl
            label={t('applyTo')}
            options={[
              { value: true, label: t('allPages') },
              { value: false, label: t('thisPage', { pageNumber: pageIndex + 1 }) },
            ]}
            value={cropsAllPages}
            onChange={setCropsAllPages}
          />
        </Section>
      )}
      <ReplaceOriginalCard value={replacesOriginal} onChange={setReplacesOriginal} />
    </>
  );
  return (
    <ToolScreen
      tool={cropTool}
      source={source}
      options={form.isValid ? options : undefined}
      preview={page && <CropPreview {...page} onChangePage={setChosenPageIndex} />}
      moreOptions={fields}
      renderResult={({ details: { rasterizedPageCount: count } }) =>
        count > 0 && <Notice message={t('rasterized', { count })} />
      }
    />
  );
}
