import { useState, type ReactElement } from 'react';

import { GroupedCard } from '../../components/GroupedCard';
import { Notice } from '../../components/Notice';
import { ReplaceOriginalRow } from '../../components/tools/ReplaceOriginalRow';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { MAX_JOB_INPUT_BYTES } from '../../core/limits';
import { cropTool } from '../../use-cases/tools/cropTool';
import { CropOptionsForm } from './components/CropOptionsForm';
import { useCropForm } from './data/useCropForm';
import { useCropMessages } from './useCropMessages';

export function CropScreen(): ReactElement {
  const t = useCropMessages();
  const toolNames = useToolNames();
  const source = useToolSource();
  const document = source.documents.at(0);
  const form = useCropForm();
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const [cropsAllPages, setCropsAllPages] = useState(true);
  const [replacesOriginal, setReplacesOriginal] = useState(false);
  // The user can switch to a shorter document.
  const pageIndex = chosenPageIndex < (document?.pageCount ?? 0) ? chosenPageIndex : 0;
  const options = {
    ...form.area,
    pageIndexes: cropsAllPages ? undefined : [pageIndex],
    replacesOriginal,
    copySuffix: t('copySuffix'),
  };
  return (
    <ToolScreen
      tool={cropTool}
      title={toolNames('crop')}
      source={source}
      options={form.isValid ? options : undefined}
      renderResult={({ details: { rasterizedPageCount: count } }) =>
        count > 0 && <Notice message={t('rasterized', { count })} />
      }
    >
      {document && document.sizeBytes <= MAX_JOB_INPUT_BYTES && (
        <CropOptionsForm
          document={document}
          form={form}
          pageIndex={pageIndex}
          onChangePage={setChosenPageIndex}
          cropsAllPages={cropsAllPages}
          onChangeScope={setCropsAllPages}
        />
      )}
      <GroupedCard>
        <ReplaceOriginalRow value={replacesOriginal} onChange={setReplacesOriginal} />
      </GroupedCard>
    </ToolScreen>
  );
}
