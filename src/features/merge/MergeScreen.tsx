import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { TextField } from '../../components/form/TextField';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { MAX_TITLE_LENGTH } from '../../core/entities/Document';
import { defineMessages } from '../../i18n/defineMessages';
import { mergeTool } from '../../use-cases/tools/mergeTool';

const useMessages = defineMessages('merge', {
  en: {
    defaultTitle: '{{title}} (merged)',
    summary: '{{count, number}} pages, in the order above. The originals stay in your Library.',
    title: 'Name of the new PDF',
  },
  es: {
    defaultTitle: '{{title}} (unido)',
    summary:
      '{{count, number}} páginas, en el orden de arriba. Los originales siguen en tu biblioteca.',
    title: 'Nombre del nuevo PDF',
  },
});

export function MergeScreen(): ReactElement {
  const t = useMessages();
  const toolNames = useToolNames();
  const source = useToolSource();
  const [typedTitle, setTypedTitle] = useState<string>();
  const defaultTitle = t('defaultTitle', { title: source.documents.at(0)?.title ?? '' });

  return (
    <ToolScreen
      tool={mergeTool}
      title={toolNames('merge')}
      source={source}
      options={{ title: typedTitle?.trim() || defaultTitle }}
    >
      <TextField
        label={t('title')}
        hint={t('summary', { count: sumBy(source.documents, ({ pageCount }) => pageCount) })}
        value={typedTitle ?? defaultTitle}
        placeholder={defaultTitle}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={setTypedTitle}
      />
    </ToolScreen>
  );
}
