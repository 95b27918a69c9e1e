import type { ReactElement } from 'react';

import { GroupedCard } from '../../components/GroupedCard';
import { Notice } from '../../components/Notice';
import { OcrLanguageRow } from '../../components/scanning/OcrLanguageRow';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { defineMessages } from '../../i18n/defineMessages';
import { ocrTool, type OcrDetails } from '../../use-cases/tools/ocrTool';

const useMessages = defineMessages('ocr', {
  en: {
    added_one: '{{count, number}} word is now searchable.',
    added_other: '{{count, number}} words are now searchable.',
    alreadySearchable: 'Every page already has its text, so nothing was changed.',
    note: 'Adds invisible text to scanned pages, so that you can search and copy it. The pages look the same.',
    nothingFound: 'No new text was found. Check the language, and that the pages are upright.',
  },
  es: {
    added_one: 'Ya se puede buscar {{count, number}} palabra.',
    added_other: 'Ya se pueden buscar {{count, number}} palabras.',
    alreadySearchable: 'Todas las páginas ya tienen su texto, así que no se ha cambiado nada.',
    note: 'Añade texto invisible a las páginas escaneadas para que puedas buscarlo y copiarlo. Las páginas se ven igual.',
    nothingFound:
      'No se ha encontrado texto nuevo. Revisa el idioma y que las páginas estén derechas.',
  },
});

export function OcrScreen(): ReactElement {
  const t = useMessages();
  const toolNames = useToolNames();
  const source = useToolSource();
  return (
    <ToolScreen
      tool={ocrTool}
      title={toolNames('ocr')}
      source={source}
      options={{}}
      renderResult={({ details }) => <OcrOutcome {...details} />}
    >
      <GroupedCard footnote={t('note')}>
        <OcrLanguageRow />
      </GroupedCard>
    </ToolScreen>
  );
}

function OcrOutcome({ pageCount, addedWordCount }: OcrDetails): ReactElement {
  const t = useMessages();
  if (addedWordCount > 0) {
    return <Notice tone="success" message={t('added', { count: addedWordCount })} />;
  }
  return <Notice message={t(pageCount === 0 ? 'alreadySearchable' : 'nothingFound')} />;
}
