import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { TextField } from '../../components/form/TextField';
import { ToolScreen } from '../../components/tools/ToolScreen';
import { useToolSource } from '../../components/tools/useToolSource';
import { MAX_TITLE_LENGTH } from '../../core/entities/Document';
import { mergeTool } from '../../use-cases/tools/mergeTool';
import { useMergeMessages } from './useMergeMessages';

export function MergeScreen(): ReactElement {
  const t = useMergeMessages();
  const source = useToolSource();
  const [typedTitle, setTypedTitle] = useState<string>();
  const defaultTitle = t('defaultTitle', { title: source.documents.at(0)?.title ?? '' });

  return (
    <ToolScreen
      tool={mergeTool}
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
